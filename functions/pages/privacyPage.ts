import type { ServerResponse } from 'node:http';

import { DAY_MS, HOUR_MS, REPORT_COUNT_TO_HIDE } from '@/domain/limits';

import { TOMBSTONE_LIFETIME_MS } from '../deletion/handlers';
import type { BackendSettings } from '../dependencies';
import { UPLOAD_LIFETIME_MS } from '../mediaAccess/uploadExpiry';
import { sendPage } from './layout';

const PRIVACY_TEMPLATE = `<main class="document">
  <h1>{{title}}</h1>
  <p class="secondary">{{description}}</p>
  <section class="card">
    <h2>What we store</h2>
    <ul>
      <li>Your e-mail address, display name, target role and settings, and the people you block.</li>
      <li>The answers you send for feedback, with their transcripts, scores and your practice history. A recording stays on your phone until you send it.</li>
      <li>Your resume, if you upload one, with the skills and experience found in it and the questions made from them.</li>
      <li>Your portfolio, and any reports you make.</li>
      <li>Server logs, which include IP addresses, and short-lived request counts that prevent abuse.</li>
    </ul>
  </section>
  <section class="card">
    <h2>How we use it</h2>
    <p>Our own servers analyse your speech and where you look to give you feedback. We don't use your face or voice to identify you, and we don't send your recordings or resume to an outside AI service. The app has no advertising or tracking.</p>
    <p>Rehearsa runs on Google Firebase. A storage provider holds your files, and an e-mail provider delivers sign-in codes.</p>
  </section>
  <section class="card">
    <h2>Who can see it</h2>
    <ul>
      <li>If you publish an answer, anyone signed in to Rehearsa can watch it and see your display name and its overall score, until you make it private again.</li>
      <li>If you share your portfolio, anyone with the link can see your name, target role, title and intro, and the questions and videos in it, until you revoke the link. They see no scores.</li>
      <li>Other users never see your e-mail address, resume, transcripts or detailed feedback.</li>
      <li>Our moderators can watch an answer that has been reported.</li>
    </ul>
  </section>
  <section class="card">
    <h2>Deleting your data</h2>
    <p>You can delete an answer, your resume or your whole account in the app. Deletion starts at once, and we keep checking for anything left over for {{tombstoneLifetimeHours}} hours.</p>
    <p>The video we keep has no location or device tags. The original upload is deleted once it has been scored, or after {{uploadLifetimeDays}} days without a score.</p>
  </section>
  <section class="card" id="guidelines">
    <h2>Community guidelines</h2>
    <ul>
      <li>Publish only your own answer to the question, and film nobody without their permission.</li>
      <li>No harassment, hate, threats, nudity, advertising or spam.</li>
      <li>Leave out confidential information and other people's personal details.</li>
    </ul>
    <p>You can report an answer or block its author in the app. An answer reported by {{reportCountToHide}} people is hidden until a moderator has reviewed it. We may close accounts that break these guidelines.</p>
  </section>
  <section class="card">
    <h2>Contact</h2>
    <p>For a question about your data, or to have your account deleted without the app, write to <a href="mailto:{{supportEmail}}">{{supportEmail}}</a>.</p>
  </section>
</main>`;

export function servePrivacyPage(settings: BackendSettings, response: ServerResponse): void {
  sendPage(settings, response, 200, {
    title: 'Privacy and community guidelines',
    description: 'Your answers are private until you choose to publish or share them.',
    template: PRIVACY_TEMPLATE,
    view: {
      tombstoneLifetimeHours: TOMBSTONE_LIFETIME_MS / HOUR_MS,
      uploadLifetimeDays: UPLOAD_LIFETIME_MS / DAY_MS,
      reportCountToHide: REPORT_COUNT_TO_HIDE,
    },
  });
}

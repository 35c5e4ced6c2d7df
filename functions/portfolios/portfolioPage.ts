import { formatDuration } from '@/domain/duration';
import type { PortfolioText } from '@/domain/portfolio';
import type { User } from '@/domain/user';

import type { Page } from '../pages/layout';

const DEFAULT_TITLE = 'Interview portfolio';
const REMOVED_QUESTION_TEXT = 'A question about my own experience';

const PORTFOLIO_TEMPLATE = `<main class="portfolio">
  <header class="profile">
    <div class="identity">
      {{#initials}}<div class="avatar" aria-hidden="true">{{.}}</div>{{/initials}}
      <div>
        <h1><bdi>{{displayName}}</bdi></h1>
        {{#targetRole}}<p class="role"><bdi>{{.}}</bdi></p>{{/targetRole}}
      </div>
    </div>
    <p class="title" dir="auto">{{title}}</p>
    {{#paragraphs}}<p class="intro secondary" dir="auto">{{.}}</p>{{/paragraphs}}
  </header>
  {{#answerCount}}
  <ol class="answers" aria-label="Interview answers">
    {{#answers}}
    <li class="answer card">
      <header>
        <p class="caption secondary"><span>Question {{number}} of {{answerCount}}</span> <span>{{duration}}</span></p>
        <h2 id="question-{{number}}">{{questionText}}</h2>
      </header>
      <video src="{{videoUrl}}" poster="{{posterUrl}}" preload="none" controls playsinline controlslist="nodownload" aria-labelledby="question-{{number}}"></video>
    </li>
    {{/answers}}
  </ol>
  {{/answerCount}}
  {{^answerCount}}<p class="empty card secondary">There are no answers to watch right now. Please check back later.</p>{{/answerCount}}
</main>`;

interface PortfolioAnswer {
  attemptId: string;
  /** Null if the question was removed with its resume. */
  questionText: string | null;
  durationSec: number;
}

/** The first letters of the first and last words. */
function getInitials(displayName: string): string {
  const [firstLetter = '', ...otherLetters] = displayName.match(/(?<=^|\s)\p{L}\p{M}?/gu) ?? [];
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}

export function createPortfolioPage(
  shareUrl: string,
  { displayName, targetRole }: User,
  { title, intro }: PortfolioText,
  portfolioAnswers: PortfolioAnswer[],
): Page {
  const answers = portfolioAnswers.map(({ attemptId, questionText, durationSec }, index) => ({
    number: index + 1,
    questionText: questionText ?? REMOVED_QUESTION_TEXT,
    duration: formatDuration(durationSec),
    videoUrl: `${shareUrl}/${attemptId}/video`,
    posterUrl: `${shareUrl}/${attemptId}/poster`,
  }));
  return {
    title: `${displayName} – ${title || DEFAULT_TITLE}`,
    description: intro || `Watch ${displayName} answer interview questions.`,
    url: shareUrl,
    imageUrl: answers[0]?.posterUrl,
    template: PORTFOLIO_TEMPLATE,
    view: {
      initials: getInitials(displayName),
      displayName,
      targetRole,
      title: title || DEFAULT_TITLE,
      paragraphs: intro.split('\n').filter(line => line.trim() !== ''),
      answers,
      answerCount: answers.length,
    },
  };
}

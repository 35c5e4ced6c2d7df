import { getResumeKey, getVideoKey } from '@/domain/mediaKeys';
import { PERSONAL_QUESTION_ID_PREFIX } from '@/domain/question';

export const QUESTION_ID = 'tell-me-about-yourself';
export const PERSONAL_QUESTION_ID = `${PERSONAL_QUESTION_ID_PREFIX}1`;
/** Both the Admin SDK and the client SDK store a `Date` as a `Timestamp`. */
export const START_TIME = new Date('2030-03-04T10:00:00Z');

export const SCORED = { status: 'scored', overall: 80, authorName: 'Alice Adams' };
export const PUBLISHED = { ...SCORED, visibility: 'public' };
export const HIDDEN = { ...SCORED, visibility: 'hidden' };

export function buildUser(userId, overrides = {}) {
  return {
    authId: userId,
    displayName: 'Alice Adams',
    targetRole: null,
    narrationOn: true,
    speechRate: 1,
    blockedUserIds: [],
    hasAcceptedGuidelines: false,
    createdAt: START_TIME,
    ...overrides,
  };
}

export function buildAttempt(userId, attemptId, overrides = {}) {
  return {
    userId,
    questionId: QUESTION_ID,
    mockInterviewId: null,
    videoKey: getVideoKey(userId, attemptId),
    durationSec: 45,
    status: 'recorded',
    visibility: 'private',
    practiceDate: '2030-03-04',
    createdAt: START_TIME,
    ...overrides,
  };
}

export function buildResume(userId, resumeId, overrides = {}) {
  return {
    userId,
    fileKey: getResumeKey(userId, resumeId),
    fileName: 'My Résumé 100%.PDF',
    status: 'uploaded',
    uploadedAt: START_TIME,
    ...overrides,
  };
}

export function buildPersonalQuestion(ownerId, sourceResumeId) {
  return {
    text: 'How have you used Python in your work?',
    category: 'Personal',
    difficulty: 'medium',
    prepSeconds: 30,
    maxAnswerSeconds: 120,
    ownerId,
    sourceResumeId,
    careerTracks: ['general'],
    answerType: 'story',
    keyPoints: ['The problem', 'What you built', 'The result'],
    position: 0,
  };
}

export function buildMockInterview(userId, overrides = {}) {
  const questionIds = [QUESTION_ID, 'team-challenge', PERSONAL_QUESTION_ID];
  return { userId, careerTrack: 'software', questionIds, createdAt: START_TIME, ...overrides };
}

export function buildFeedbackContent(overrides = {}) {
  return {
    overall: 85,
    clarity: 80,
    confidence: 70,
    fillerWords: 80,
    eyeContact: 90,
    pace: 100,
    relevance: 90,
    fillerCount: 1,
    fillerExamples: ['um'],
    wpm: 140,
    transcript: 'um i build payment systems',
    tips: ['Name a result.', 'Pause in silence.', 'End on your next step.'],
    model: 'stub',
    words: [{ text: 'um', startSec: 0, endSec: 0.4 }],
    timelineEvents: [{ type: 'filledPause', startSec: 0, endSec: 0.4 }],
    keyPointCoverage: [],
    structureCoverage: [],
    warnings: [],
    measurements: {
      speakingSec: 30,
      wordCount: 70,
      pauseShare: 0.1,
      pitchVariationSemitones: 2,
      onTopicShare: 1,
      sampledFrameCount: 10,
      faceFrameCount: 10,
      eyeContactFrameCount: 9,
    },
    ...overrides,
  };
}

export const RECORDING_CONTENT_TYPE = 'video/mp4';

export function getUserKeyPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getAttemptKeyPrefix(userId: string, attemptId: string): string {
  return `${getUserKeyPrefix(userId)}attempts/${attemptId}/`;
}

export function getUploadKey(userId: string, attemptId: string): string {
  return `${getAttemptKeyPrefix(userId, attemptId)}upload`;
}

export function getVideoKey(userId: string, attemptId: string): string {
  return `${getAttemptKeyPrefix(userId, attemptId)}video.mp4`;
}

export function getPosterKey(userId: string, attemptId: string): string {
  return `${getAttemptKeyPrefix(userId, attemptId)}poster.jpg`;
}

export function getResumeKey(userId: string, resumeId: string): string {
  return `${getUserKeyPrefix(userId)}resumes/${resumeId}`;
}

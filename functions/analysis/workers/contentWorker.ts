import type { Question } from '@/domain/question';

import { createContentAnalyzer, type ContentAnalyzer } from '../content/contentAnalyzer';
import type { ContentAnalysis } from '../content/types';

let contentAnalyzer: Promise<ContentAnalyzer> | undefined;

function getContentAnalyzer(): Promise<ContentAnalyzer> {
  return (contentAnalyzer ??= createContentAnalyzer());
}

export async function loadModels(): Promise<void> {
  await getContentAnalyzer();
}

export async function prepareQuestion(question: Question): Promise<void> {
  await (await getContentAnalyzer()).prepareQuestion(question);
}

export async function analyzeContent(task: {
  words: string[];
  question: Question;
}): Promise<ContentAnalysis> {
  return (await getContentAnalyzer()).analyzeContent(task.words, task.question);
}

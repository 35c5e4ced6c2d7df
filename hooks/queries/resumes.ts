import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '@/dependencies';
import type { Resume } from '@/domain/resume';
import { generateQuestions } from '@/services/questionService';
import { deleteResume, fetchResumes, uploadResume } from '@/services/resumeService';

import { PINNED } from '../session/queryClient';
import { useSession } from '../session/useSession';
import { questionKeys } from './questions';
import type { Mutation } from './types';

const resumeKeys = { list: [PINNED, 'resumes'] };

export interface ResumeState {
  parsedResume: Resume | undefined;
  /** The latest upload, if it could not be parsed. */
  failedResume: Resume | undefined;
}

async function refreshResumes(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    [resumeKeys.list, questionKeys.personal].map(queryKey =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

export function useResumeState(): UseQueryResult<ResumeState> {
  const session = useSession();
  return useQuery({
    queryKey: resumeKeys.list,
    queryFn: () => fetchResumes(session),
    select: resumes => ({
      parsedResume: resumes.find(resume => resume.status === 'parsed'),
      failedResume: resumes[0]?.status === 'failed' ? resumes[0] : undefined,
    }),
  });
}

export interface ResumeUpload {
  /** Opens the picker, then uploads and parses the chosen file. */
  mutation: Mutation;
  /** Present from the choice of a file until it is parsed. */
  transfer: { fileName: string | null; progress: number } | null;
}

export function useResumeUpload({
  shouldGenerateQuestions,
}: {
  shouldGenerateQuestions: boolean;
}): ResumeUpload {
  const session = useSession();
  const { documentPicker, fileSystem } = useDependencies();
  const [transfer, setTransfer] = useState<ResumeUpload['transfer']>(null);

  const mutation = useMutation({
    async mutationFn() {
      const document = await documentPicker.pickResume();
      if (!document) {
        return;
      }
      const showProgress = (progress: number): void =>
        setTransfer({ fileName: document.name, progress });
      showProgress(0);
      const resume = await uploadResume(session, document, showProgress).finally(() =>
        fileSystem.deleteFile(document.path),
      );
      if (resume.status === 'parsed' && shouldGenerateQuestions) {
        await generateQuestions(session, resume.id);
      }
    },
    async onSettled() {
      await refreshResumes(session.queryClient);
      setTransfer(null);
    },
  });
  return { mutation, transfer };
}

/** Takes a resume id. */
export function useDeleteResume(): Mutation<string> {
  const session = useSession();
  return useMutation({
    mutationFn: resumeId => deleteResume(session, resumeId),
    onSettled: () => refreshResumes(session.queryClient),
  });
}

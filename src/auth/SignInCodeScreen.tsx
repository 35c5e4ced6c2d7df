import type { ReactNode } from 'react';

import type { AuthScreenProps } from '@/navigation/routes';

import { CodeStep } from './CodeStep';

export function SignInCodeScreen({ route }: AuthScreenProps<'SignInCode'>): ReactNode {
  return <CodeStep email={route.params.email} />;
}

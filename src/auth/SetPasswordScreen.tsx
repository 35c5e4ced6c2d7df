import type { ReactNode } from 'react';

import type { AuthScreenProps } from '@/navigation/routes';

import { PasswordFlow } from './PasswordFlow';

export function SetPasswordScreen({ route }: AuthScreenProps<'SetPassword'>): ReactNode {
  return <PasswordFlow {...route.params} />;
}

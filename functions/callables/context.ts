import type { BackendDependencies } from '../dependencies';

export interface AnonymousContext extends BackendDependencies {
  ipAddress: string;
}

/** The dependencies, and the user on whose behalf a handler acts. */
export interface UserContext extends BackendDependencies {
  userId: string;
}

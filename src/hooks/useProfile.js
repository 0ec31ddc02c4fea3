import { createContext, useContext } from 'react';

export const ProfileContext = createContext(null);

/** Returns the profile. The navigator mounts only after it has loaded. */
export function useProfile() {
  return useContext(ProfileContext);
}

export const PREVIEW_PORT = 8081;
export const DEV_SERVER_PORT = 8082;

export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
export const DEV_SERVER_ORIGIN = `http://localhost:${DEV_SERVER_PORT}`;

export const DEFAULT_PROFILE_NAME = 'sample';

export function getProfileFilesUrl(profileName: string): string {
  return `${DEV_SERVER_ORIGIN}/profiles/${profileName}`;
}

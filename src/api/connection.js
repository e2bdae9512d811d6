import { createClient } from './client.js';

/** The client for the server that this build was given, or null if it was given none. */
export function connect() {
  const address = process.env.EXPO_PUBLIC_API_URL;
  return address ? createClient(address) : null;
}

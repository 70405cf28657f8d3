/** The stand-in clouds accept these, and nothing real does. */
export const TEST_LOGIN = { email: 'owner@example.com', password: 'stand-in' };
export const TEST_CLIENT = { id: 'tagroll-dev', secret: 'tagroll-dev-secret' };
export const TEST_TOKEN_KEY = Buffer.alloc(32, 'tagroll-dev').toString('base64');

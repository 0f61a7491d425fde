/** The account that holds the sample lists. The fake Apple and Google prompts sign in to it. */
export const DEMO_EMAIL = 'demo@nextmost.test';

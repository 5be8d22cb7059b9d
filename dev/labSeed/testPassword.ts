/** The password of every seeded user. `dev/accounts.json` lists it for the demo lab. */
export const TEST_PASSWORD = 'danio-demo-login';

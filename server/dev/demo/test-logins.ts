export const TEST_LOGINS = {
  viewer: {
    email: 'viewer@hitokoma.test',
    displayName: 'Hana',
    description: 'watches fantasy and romance',
  },
  secondViewer: {
    email: 'viewer2@hitokoma.test',
    displayName: 'Daichi',
    description: 'watches sci-fi and mystery',
  },
  creator: {
    email: 'creator@hitokoma.test',
    displayName: 'Mio Takanashi',
    description: 'owns series and a production',
  },
  moderator: {
    email: 'moderator@hitokoma.test',
    displayName: 'Jun',
    description: 'reviews reported episodes',
    isModerator: true,
  },
};

export function printTestLogins(): void {
  console.log('Test logins (the sign-in code is printed here):');
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(25)} ${description}`);
  }
}

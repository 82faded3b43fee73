export const TEST_PASSWORD = 'kwian-test-2570';

export const TEST_LOGINS = {
  buyer: { email: 'buyer@example.com', who: 'Verified buyer' },
  secondBuyer: { email: 'buyer2@example.com', who: 'Second verified buyer' },
  pendingBuyer: { email: 'pending@example.com', who: 'Unverified buyer' },
  admin: { email: 'admin@example.com', who: 'Market admin' },
  riceSeller: { email: 'rice@example.com', who: 'Rice seller (Co-op app)' },
  rubberSeller: {
    email: 'rubber@example.com',
    who: 'Rubber seller (Co-op app)',
  },
};

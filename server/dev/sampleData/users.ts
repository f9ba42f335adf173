export const sampleUsers = {
  Mia: { id: '5a3b1e00-0000-4000-8000-000000000001', email: 'mia@example.com', displayName: 'Mia' },
  Jonas: { id: '5a3b1e00-0000-4000-8000-000000000002', email: 'jonas@example.com', displayName: 'Jonas' },
  Sora: { id: '5a3b1e00-0000-4000-8000-000000000003', email: 'sora@example.com', displayName: 'Sora' },
  /** Has no trips. */
  Noor: { id: '5a3b1e00-0000-4000-8000-000000000004', email: 'new@example.com', displayName: 'Noor' },
};

/** The seeded people. Their addresses and numbers are reserved for examples. */
export const testLogins = {
  employee: { title: 'Employee', email: 'employee@example.com' },
  subcontractor: { title: 'Subcontractor', email: 'subcontractor@example.com' },
  newStarter: { title: 'New starter', email: 'starter@example.com' },
  coordinator: { title: 'Coordinator', email: 'coordinator@example.com' },
};

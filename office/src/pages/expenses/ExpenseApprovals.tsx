export function ExpenseApprovals() {
  return null;
}

export function BankApprovals() {
  return null;
}

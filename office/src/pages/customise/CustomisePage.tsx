export function CustomisePage() {
  return null;
}

export function formatModelCount(modelCount: number): string {
  return modelCount === 1 ? '1 model' : `${modelCount} models`;
}

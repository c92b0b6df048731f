const ACRONYM_PATTERN = /^(gpt|oss|glm|\d+(\.\d+)?[bkm])$/i;

/** Makes an id such as `meta/llama3.3:70b` readable, for a model that has no display name. */
export function formatModelName(remoteName: string): string {
  const words = remoteName
    .slice(remoteName.lastIndexOf('/') + 1)
    .replace(/:latest$|\.gguf$/, '')
    .split(/[-_:]+/);
  const formatWord = (word: string): string =>
    ACRONYM_PATTERN.test(word) ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1);
  return words.map(formatWord).join(' ').trim() || remoteName;
}

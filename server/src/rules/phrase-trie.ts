/**
 * Finds which of many phrases a text contains, in a time that depends on the text and not on the
 * phrase count. A node creates its children on its first visit, so a long phrase costs no more to
 * add than a short one.
 */
export class PhraseTrie {
  private readonly completePhrase: string | undefined;
  /** A sparse array, indexed by the next code unit. */
  private children: PhraseTrie[] | undefined;

  /** `phrases` share their first `depth` code units. */
  constructor(
    private readonly phrases: readonly string[],
    private readonly depth = 0,
  ) {
    this.completePhrase = phrases.find(phrase => phrase.length === depth);
  }

  /** Returns the phrases for which `text.includes(phrase)` is true, once for each occurrence. */
  findPhrases(text: string): string[] {
    const foundPhrases =
      this.completePhrase === undefined ? [] : [this.completePhrase];
    for (let startIndex = 0; startIndex < text.length; startIndex += 1) {
      let node = this.findChild(text, startIndex);
      while (node) {
        if (node.completePhrase !== undefined) {
          foundPhrases.push(node.completePhrase);
        }
        node = node.findChild(text, startIndex + node.depth);
      }
    }
    return foundPhrases;
  }

  private findChild(text: string, index: number): PhraseTrie | undefined {
    this.children ??= this.createChildren();
    return index < text.length
      ? this.children[text.charCodeAt(index)]
      : undefined;
  }

  private createChildren(): PhraseTrie[] {
    const phrasesByCodeUnit = Map.groupBy(
      this.phrases.filter(phrase => phrase.length > this.depth),
      phrase => phrase.charCodeAt(this.depth),
    );
    const children: PhraseTrie[] = [];
    for (const [codeUnit, phrases] of phrasesByCodeUnit) {
      children[codeUnit] = new PhraseTrie(phrases, this.depth + 1);
    }
    return children;
  }
}

export interface TextPart {
  text: string;
  url?: string;
}

/** Only web addresses. The punctuation that closes a sentence is not part of one. */
const WEB_ADDRESS = /\b((?:https?:\/\/|www\.)[^\s<>"]*[^\s<>".,;:!?)\]'’”…])/i;

/** The text in parts, with the address to open beside each part that is a link. */
export function splitLinks(text: string): TextPart[] {
  return text
    .split(WEB_ADDRESS)
    .map((part, index) =>
      index % 2 === 0 ? { text: part } : { text: part, url: part.replace(/^www\./i, 'https://$&') },
    );
}

import type { Climate } from '@plotling/core/contracts/climate';
import type { LocalDate } from '@plotling/core/dates/localDate';

export interface PhotoIdentificationRequest {
  /** A JPEG image sent to the coach. */
  photo: Buffer;
  /** The crops named in the question, or else the user's crops. */
  cropIds: string[];
  climate: Climate | null;
  today: LocalDate;
}

/** All text is written for the user. */
export interface PhotoCandidate {
  id: string;
  name: string;
  confidence: number;
  isHelpful: boolean;
  howToTell: string;
  advice: string;
}

/** `candidates` holds the three likeliest, best first. A healthy leaf has none. */
export type PhotoIdentification =
  | { isUsable: false; retakeReason: 'dark' | 'blurred' | 'unrelated' }
  | { isUsable: true; subject: 'creature' | 'leaf'; candidates: PhotoCandidate[] };

// SCAFFOLD
export async function identifyPhoto(_request: PhotoIdentificationRequest): Promise<PhotoIdentification> {
  throw new Error('identifyPhoto is not implemented');
}

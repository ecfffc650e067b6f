import type { Finding } from '../contracts/plantPhotos';
import { diagnoseLeaf, MAXIMUM_UNVALIDATED_CONFIDENCE } from './diagnoseLeaf';

export const MAXIMUM_HEALTH_SCORE = 100;
const MINIMUM_MEASURED_CONFIDENCE = 0.35;
const COMPARED_PHOTO_COUNT = 3;

/** A measurement is a finding from `threshold` on, and reaches its highest confidence at `saturation`. */
const MEASUREMENT_RANGES = {
  yellowing: { threshold: 0.2, saturation: 0.6 },
  'leaf-holes': { threshold: 7, saturation: 16 },
  'unusual-growth': { threshold: 0.4, saturation: 0.8 },
};

/** The points that each signal takes off the score at a confidence of 1. */
const PENALTIES = { notHealthy: 20, disease: 30, measurement: 25 };

export interface LeafMeasurements {
  /** The share of the image that leaves cover, from 0 to 1. */
  leafCover: number;
  /** The share of the leaf area that is yellow, from 0 to 1. */
  yellowShare: number;
  holeCount: number;
}

interface HealthEvidence extends LeafMeasurements {
  /** The crops that the photo may show. */
  cropIds: string[];
  conditions: Finding[];
  /** Newest first. */
  earlierLeafCovers: number[];
}

function calculateCoverLoss({ leafCover, earlierLeafCovers }: HealthEvidence): number {
  if (earlierLeafCovers.length === 0) return 0;
  const lowestCover = Math.min(...earlierLeafCovers.slice(0, COMPARED_PHOTO_COUNT));
  return leafCover < lowestCover ? 1 - leafCover / lowestCover : 0;
}

function interpretMeasurement(code: keyof typeof MEASUREMENT_RANGES, value: number): Finding[] {
  const { threshold, saturation } = MEASUREMENT_RANGES[code];
  if (value < threshold) return [];
  const strength = Math.min(1, (value - threshold) / (saturation - threshold));
  const confidenceRange = MAXIMUM_UNVALIDATED_CONFIDENCE - MINIMUM_MEASURED_CONFIDENCE;
  return [{ code, confidence: MINIMUM_MEASURED_CONFIDENCE + strength * confidenceRange }];
}

export function sumConfidences(findings: Finding[]): number {
  return findings.reduce((sum, { confidence }) => sum + confidence, 0);
}

/** Returns an estimated score and the findings, most confident first. */
export function assessPlantHealth(evidence: HealthEvidence): { score: number; findings: Finding[] } {
  const diseases = diagnoseLeaf(evidence.conditions, evidence.cropIds);
  const measuredFindings = [
    ...interpretMeasurement('yellowing', evidence.yellowShare),
    // Disease spots have the same outline as holes.
    ...interpretMeasurement('leaf-holes', diseases.length > 0 ? 0 : evidence.holeCount),
    ...interpretMeasurement('unusual-growth', calculateCoverLoss(evidence)),
  ];
  const penalty =
    PENALTIES.notHealthy * sumConfidences(evidence.conditions.filter(({ code }) => code !== 'healthy')) +
    PENALTIES.disease * sumConfidences(diseases) +
    PENALTIES.measurement * sumConfidences(measuredFindings);
  return {
    score: Math.round(MAXIMUM_HEALTH_SCORE - penalty),
    findings: [...diseases, ...measuredFindings].sort(
      (first, second) => second.confidence - first.confidence,
    ),
  };
}

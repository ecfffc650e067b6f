import type { GardenContext } from '../../coachRequest';
import { isArticle, type Article, type Topic } from '../../knowledge/knowledgeBase';
import { CONFIDENT_SCORE, type TopicMatch } from '../../knowledge/searchTopics';
import { findActivePlants } from './gardenPlants';

/** How far below the best match each kind of match may score. */
const SCORE_MARGINS = { ownHarvest: 4, alternativeToArticle: 2.5, alternativeToComputed: 1, related: 4 };
const MINIMUM_RELATED_SCORE = 4.5;

/** Returns the topic to answer, or undefined when no match is confident. */
export function selectTopic(
  matches: TopicMatch[],
  cropIds: string[],
  context: GardenContext,
): Topic | undefined {
  const [bestMatch] = matches;
  if (!bestMatch || bestMatch.score < CONFIDENT_SCORE) return undefined;
  const harvestMatch = matches.find(
    ({ topic, score }) =>
      !isArticle(topic) && topic.intent === 'harvest' && score >= bestMatch.score - SCORE_MARGINS.ownHarvest,
  );
  const isOwnCrop = cropIds.length > 0 && findActivePlants(cropIds, context).length > 0;
  return harvestMatch && isOwnCrop ? harvestMatch.topic : bestMatch.topic;
}

function listCloseArticles(matches: TopicMatch[], margin: number, minimumScore: number): Article[] {
  const bestScore = matches[0]?.score ?? 0;
  return matches
    .filter(({ score }) => score >= Math.max(bestScore - margin, minimumScore))
    .map(({ topic }) => topic)
    .filter(isArticle);
}

/** Returns an article that fits the question almost as well as `topic`, such as a second cause of a symptom. */
export function findAlternativeArticle(matches: TopicMatch[], topic: Topic): Article | undefined {
  const margin = isArticle(topic) ? SCORE_MARGINS.alternativeToArticle : SCORE_MARGINS.alternativeToComputed;
  return listCloseArticles(matches, margin, CONFIDENT_SCORE).find((article) => article !== topic);
}

/** Returns the titles of the close articles, best first, without `answeredTopics`. */
export function listRelatedQuestions(matches: TopicMatch[], answeredTopics: Topic[]): string[] {
  return listCloseArticles(matches, SCORE_MARGINS.related, MINIMUM_RELATED_SCORE)
    .filter((article) => !answeredTopics.includes(article))
    .map(({ title }) => title);
}

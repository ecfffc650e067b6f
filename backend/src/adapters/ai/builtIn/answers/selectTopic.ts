import type { CoachRequest } from '../../coachRequest';
import { ARTICLES, isArticle, type Topic } from '../../knowledge/knowledgeBase';
import type { TopicMatch } from '../../knowledge/searchTopics';
import { findActivePlants } from './gardenPlants';

/** For a crop that the user grows, the computed harvest answer wins with this share of the best score. */
const MINIMUM_HARVEST_SCORE_RATIO = 0.65;

/** Returns the topic to answer, or undefined when no match is confident. */
export function selectTopic(
  matches: TopicMatch[],
  cropIds: string[],
  { question, context }: CoachRequest,
): Topic | undefined {
  const suggestedArticle = ARTICLES.find(({ title }) => title === question);
  if (suggestedArticle) return suggestedArticle;

  const [bestMatch] = matches;
  if (!bestMatch?.isConfident) return undefined;
  const harvestMatch = matches.find(
    ({ topic, score }) =>
      !isArticle(topic) &&
      topic.intent === 'harvest' &&
      score >= bestMatch.score * MINIMUM_HARVEST_SCORE_RATIO,
  );
  const isOwnCrop = cropIds.length > 0 && findActivePlants(cropIds, context).length > 0;
  return harvestMatch && isOwnCrop ? harvestMatch.topic : bestMatch.topic;
}

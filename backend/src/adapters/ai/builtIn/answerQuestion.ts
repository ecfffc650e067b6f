import type { CoachAnswer } from '@plotling/core/contracts/coach';
import type { CoachRequest } from '../coachRequest';
import { findSafetyAnswer } from '../findSafetyAnswer';
import { convertMeasurements } from '../knowledge/convertMeasurements';
import { isArticle, type Topic } from '../knowledge/knowledgeBase';
import { resolveQuery } from '../knowledge/resolveQuery';
import { searchTopics, type TopicMatch } from '../knowledge/searchTopics';
import { answerCompanions } from './answers/answerCompanions';
import { answerCropFacts } from './answers/answerCropFacts';
import { answerFeeding } from './answers/answerFeeding';
import { answerFrost } from './answers/answerFrost';
import { answerHarvest } from './answers/answerHarvest';
import { answerPests } from './answers/answerPests';
import { answerPhoto } from './answers/answerPhoto';
import { answerPlanting } from './answers/answerPlanting';
import { MAXIMUM_DETAIL_COUNT } from './answers/answerText';
import { answerWatering } from './answers/answerWatering';
import { selectTopic } from './answers/selectTopic';

const RELATED_QUESTION_COUNT = 2;
const NEAR_TOPIC_COUNT = 3;
/** A related topic has at least this share of the best score. */
const MINIMUM_RELATED_SCORE_RATIO = 0.7;
const UNSUPPORTED_PLANT =
  /\b(apples?|pears?|peach(es)?|plums?|figs?|citrus|avocados?|grapes?|(fruit|lemon|orange|cherry) trees?|roses?|orchids?|hydrangeas?|tulips?|succulents?|cactus|house ?plants?)\b/i;
const SMALL_TALK = /^\W*(hi|hello|hey|help|thanks|thank you|cheers)( there| coach)?\W*$/i;
const DEFAULT_QUESTIONS = [
  'What can I plant this month?',
  'Do my plants need water today?',
  'Which pests should I look out for?',
];

function answerTopic(topic: Topic, cropIds: string[], { question, context }: CoachRequest): CoachAnswer {
  const { units } = context;
  if (isArticle(topic)) {
    return {
      verdict: convertMeasurements(topic.verdict, units),
      text: convertMeasurements(topic.text, units),
      sources: ['articles'],
    };
  }
  switch (topic.intent) {
    case 'watering':
      return answerWatering(cropIds, context);
    case 'feeding':
      return answerFeeding(cropIds, context);
    case 'planting':
      return answerPlanting(cropIds, context, question);
    case 'companions':
      return answerCompanions(cropIds, context);
    case 'harvest':
      return answerHarvest(cropIds, context);
    case 'frost':
      return answerFrost(cropIds, context);
    case 'pests':
      return answerPests(cropIds, context);
    default:
      return answerCropFacts(topic.intent, cropIds, units);
  }
}

function createUnsureAnswer(matches: TopicMatch[]): CoachAnswer {
  const questions = new Set([...matches.map(({ topic }) => topic.title), ...DEFAULT_QUESTIONS]);
  return {
    verdict: "I'm not sure about that one.",
    text: 'I know vegetables, herbs and berries. Tell me the crop and what you see, or try one of these.',
    sources: [],
    isUnsure: true,
    relatedQuestions: [...questions].slice(0, NEAR_TOPIC_COUNT),
  };
}

function listRelatedQuestions(matches: TopicMatch[], answeredTopic: Topic): string[] {
  const minimumScore = (matches[0]?.score ?? 0) * MINIMUM_RELATED_SCORE_RATIO;
  return matches
    .filter(({ topic, score }) => topic !== answeredTopic && isArticle(topic) && score >= minimumScore)
    .slice(0, RELATED_QUESTION_COUNT)
    .map(({ topic }) => topic.title);
}

export async function answerQuestion(request: CoachRequest): Promise<CoachAnswer> {
  const { question, photo, context } = request;
  const safetyAnswer = findSafetyAnswer(request);
  if (safetyAnswer) return safetyAnswer;

  const query = resolveQuery(question, context.recentMessages);
  const cropIds = query.cropIds.slice(0, MAXIMUM_DETAIL_COUNT);
  if (photo) return answerPhoto(photo, cropIds, context);
  if (SMALL_TALK.test(question)) return { ...createUnsureAnswer([]), verdict: 'Happy to help.' };
  if (cropIds.length === 0 && UNSUPPORTED_PLANT.test(question)) return createUnsureAnswer([]);
  if (query.terms.length === 0 && cropIds.length > 0)
    return answerCropFacts('growing', cropIds, context.units);

  const matches = searchTopics(query);
  const topic = selectTopic(matches, cropIds, request);
  if (!topic) return createUnsureAnswer(matches.filter((match) => isArticle(match.topic)));
  return { relatedQuestions: listRelatedQuestions(matches, topic), ...answerTopic(topic, cropIds, request) };
}

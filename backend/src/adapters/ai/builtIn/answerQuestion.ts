import type { CoachAnswer } from '@plotling/core/contracts/coach';
import type { CoachRequest } from '../coachRequest';
import { findSafetyAnswer } from '../findSafetyAnswer';
import { isArticle, TOPICS, type ComputedTopic, type Topic } from '../knowledge/knowledgeBase';
import { resolveQuery } from '../knowledge/resolveQuery';
import { searchTopics, type TopicMatch } from '../knowledge/searchTopics';
import { answerArticle, appendArticle } from './answers/answerArticle';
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
import { findAlternativeArticle, listRelatedQuestions, selectTopic } from './answers/selectTopic';

const RELATED_QUESTION_COUNT = 2;
const NEAR_TOPIC_COUNT = 3;
const SMALL_TALK = /^\W*(hi|hello|hey|help|thanks|thank you|cheers)( there| coach)?\W*$/i;
const PLANT_IDENTIFICATION =
  /\b(what (kind of |type of )?(plant|herb|weed|vine) (is this|this is)|(what is this|what's this|identify this|mystery) (plant|herb|weed|vine))\b/i;
const SUGGESTIBLE_TOPICS = TOPICS.filter((topic) => isArticle(topic) || !topic.requiresCrop);
const DEFAULT_QUESTIONS = [
  'What can I plant this month?',
  'Do my plants need water today?',
  'Which pests should I look out for?',
];

const IDENTIFICATION_ANSWER: CoachAnswer = {
  verdict: "I can't name a plant from a description.",
  text: "Compare it with your seed packets once it has true leaves or flowers, or take a piece to a local nursery. Don't taste it in the meantime.",
  sources: [],
  isUnsure: true,
  relatedQuestions: ['Is it a weed or a seedling?', 'Should I keep volunteer plants?'],
};

function computeAnswer(
  { intent }: ComputedTopic,
  cropIds: string[],
  { question, context }: CoachRequest,
): CoachAnswer {
  switch (intent) {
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
      return answerCropFacts(intent, cropIds, context.units);
  }
}

function createUnsureAnswer(matches: TopicMatch[]): CoachAnswer {
  return {
    verdict: "I'm not sure about that one.",
    text: 'I know vegetables, herbs and berries. Tell me the crop and what you see, or try one of these.',
    sources: [],
    isUnsure: true,
    relatedQuestions: [...listRelatedQuestions(matches, []), ...DEFAULT_QUESTIONS].slice(0, NEAR_TOPIC_COUNT),
  };
}

function answerTopic(topic: Topic, cropIds: string[], request: CoachRequest): CoachAnswer {
  return isArticle(topic)
    ? answerArticle(topic, request.context.units)
    : computeAnswer(topic, cropIds, request);
}

/** A question that is a topic's title comes from a suggestion, and gets that topic alone. */
function answerMatches(matches: TopicMatch[], cropIds: string[], request: CoachRequest): CoachAnswer {
  const { question, context } = request;
  const suggestedTopic = SUGGESTIBLE_TOPICS.find(({ title }) => title === question);
  const topic = suggestedTopic ?? selectTopic(matches, cropIds, context);
  if (!topic) return createUnsureAnswer(matches);

  const answer = answerTopic(topic, cropIds, request);
  const alternative = suggestedTopic ? undefined : findAlternativeArticle(matches, topic);
  const relatedQuestions = listRelatedQuestions(matches, alternative ? [topic, alternative] : [topic]);
  return {
    relatedQuestions: relatedQuestions.slice(0, RELATED_QUESTION_COUNT),
    ...(alternative ? appendArticle(answer, alternative, context.units) : answer),
  };
}

export async function answerQuestion(request: CoachRequest): Promise<CoachAnswer> {
  const { question, photo, context } = request;
  const safetyAnswer = findSafetyAnswer(request);
  if (safetyAnswer) return safetyAnswer;

  const query = resolveQuery(question, context.recentMessages);
  const cropIds = query.cropIds.slice(0, MAXIMUM_DETAIL_COUNT);
  if (photo) return answerPhoto(photo, cropIds, context);
  if (SMALL_TALK.test(question)) return { ...createUnsureAnswer([]), verdict: 'Happy to help.' };
  if (PLANT_IDENTIFICATION.test(question)) return IDENTIFICATION_ANSWER;
  if (cropIds.length === 0 && query.hasUnsupportedPlant) return createUnsureAnswer([]);
  if (query.terms.length === 0 && cropIds.length > 0)
    return answerCropFacts('growing', cropIds, context.units);
  return answerMatches(searchTopics(query), cropIds, request);
}

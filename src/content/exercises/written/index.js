import adjectives from './adjectives.json' with { type: 'json' };
import alphabet from './alphabet.json' with { type: 'json' };
import aspect from './aspect.json' with { type: 'json' };
import causative from './causative.json' with { type: 'json' };
import conditions from './conditions.json' with { type: 'json' };
import hogyClauses from './hogyClauses.json' with { type: 'json' };
import negation from './negation.json' with { type: 'json' };
import officialStyle from './officialStyle.json' with { type: 'json' };
import possessivePronouns from './possessivePronouns.json' with { type: 'json' };
import prefixesAuxiliaries from './prefixesAuxiliaries.json' with { type: 'json' };
import pronounsObjects from './pronounsObjects.json' with { type: 'json' };
import pronunciation from './pronunciation.json' with { type: 'json' };
import questions from './questions.json' with { type: 'json' };
import relativeClauses from './relativeClauses.json' with { type: 'json' };
import reportedSpeech from './reportedSpeech.json' with { type: 'json' };
import timeExpressions from './timeExpressions.json' with { type: 'json' };
import toHave from './toHave.json' with { type: 'json' };
import verbCases from './verbCases.json' with { type: 'json' };
import verbsHabitual from './verbsHabitual.json' with { type: 'json' };
import verbsLiking from './verbsLiking.json' with { type: 'json' };
import verbsModal from './verbsModal.json' with { type: 'json' };
import wordBuilding from './wordBuilding.json' with { type: 'json' };

// Drill topics that are plain lists of questions: { id, title, group, questions }. The id is that of
// the reference page, and docs/questions.md has the format.
export const WRITTEN_TOPICS = [
  toHave,
  pronunciation,
  alphabet,
  questions,
  negation,
  adjectives,
  possessivePronouns,
  pronounsObjects,
  verbsLiking,
  verbsModal,
  verbsHabitual,
  timeExpressions,
  prefixesAuxiliaries,
  aspect,
  verbCases,
  relativeClauses,
  hogyClauses,
  reportedSpeech,
  conditions,
  causative,
  wordBuilding,
  officialStyle,
];

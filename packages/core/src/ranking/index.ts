export { alternativesFor, makeItFit, type Adaptation, type Swap } from './adapt';
export {
  findExercise,
  findRoutine,
  prepareCatalogue,
  prepareSearch,
  resolveItems,
  withPersonalRoutines,
  type PreparedCatalogue,
} from './catalogue';
export {
  activeFilterCount,
  DURATION_LIMITS,
  NO_FILTERS,
  toggleFilter,
  type ChoiceFilter,
  type FilterCounts,
  type Filters,
} from './filters';
export {
  cardReasons,
  exerciseFit,
  exerciseFits,
  exerciseSentence,
  routineFit,
  routineSentence,
  type Fit,
} from './fit';
export { homeRoutines, type HomeGroup, type HomeNotice, type HomeRoutines } from './home';
export {
  eligibleExercises,
  exerciseFilterCounts,
  listExercises,
  listRoutines,
  routineFilterCounts,
  type Listing,
  type ListQuery,
} from './lists';
export { rankCatalogue, type Ranking } from './order';
export { REASON_KINDS, type Reason } from './reasons';
export { resolveSteps, type ResolvedItems, type ResolvedRoutine, type Step } from './resolve';
export { sessionWindow, TOP_SCORE } from './score';
export { singularsOf, wordsOf } from './spelling';
export { suggestSearches } from './suggestions';
export {
  changesInForce,
  changeToday,
  quickChanges,
  rankedFor,
  situationInForce,
  type QuickChange,
  type TodayOverride,
} from './today';
export { droppedNotice, equipmentSummary } from './words';

import { emulateAnimationFrames } from './hidden-view/emulateAnimationFrames';
import { emulateIntersectionObservers } from './hidden-view/emulateIntersectionObservers';
import { trackPendingWork } from './idle/trackPendingWork';
import { trackClickListeners } from './snapshot/trackClickListeners';

// The page can see and alter everything here, so no secret and no decision lives in this world.
trackPendingWork();
trackClickListeners();
emulateAnimationFrames();
emulateIntersectionObservers();

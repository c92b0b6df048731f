import { emulateAnimationFrames } from './hidden-view/emulateAnimationFrames';
import { emulateIntersectionObservers } from './hidden-view/emulateIntersectionObservers';
import { trackPendingWork } from './idle/trackPendingWork';
import { hookForms } from './requests/hookForms';
import { hookScriptedRequests } from './requests/hookScriptedRequests';
import { listenForDecisions } from './requests/interceptRequest';
import { trackClickListeners } from './snapshot/trackClickListeners';

// The page shares this world, so no user data and no decision lives in it. The request hooks come
// first, so that a request counts as pending work while it waits for a decision.
listenForDecisions();
hookScriptedRequests();
hookForms();
trackPendingWork();
trackClickListeners();
emulateAnimationFrames();
emulateIntersectionObservers();

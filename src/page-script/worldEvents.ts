/** DOM events between the two worlds. A page can forge them, so they carry only hints. */
export const ACTION_STARTED_EVENT = 'agent:action-started';
export const ACTION_CONTINUED_EVENT = 'agent:action-continued';
export const PENDING_COUNT_EVENT = 'agent:pending-count';
export const LIST_CLICK_TARGETS_EVENT = 'agent:list-click-targets';
export const CLICK_TARGET_EVENT = 'agent:click-target';

import type { CommandHandlers } from '../../core/browser/pageProtocol';
import type { PolicyCommands } from '../../core/browser/policy/policyProtocol';
import { attachFile, findFileInput } from '../actions/attachFile';
import { highlightElement } from '../actions/highlightElement';
import { getLastTarget, performAction } from '../actions/performAction';
import { iterateElements } from '../dom/composedTree';
import { findElement } from '../dom/elementRegistry';
import { findPrivateElements } from '../screenshot/findPrivateElements';
import { getSecretKind } from './getSecretKind';
import { inspectTarget, watchCommitValues } from './inspectTarget';
import { readAmountText, readHeadingText, readSummaryRows } from './readSummary';

const HIDDEN = { opacity: 0 };

let screenshotEffects: Animation[] = [];

export const POLICY_HANDLERS: CommandHandlers<keyof PolicyCommands> = {
  inspectTarget,
  attachFile,
  hasFileInput: ({ elementId }) => findFileInput(elementId) !== null,

  readPageSummary() {
    const target = getLastTarget() ?? document.body;
    return {
      amountText: readAmountText(target, ''),
      headingText: readHeadingText(target),
      summaryRows: readSummaryRows(target),
    };
  },

  performBoundAction({ kind, elementId, binding, isApproved }) {
    const inspection = inspectTarget({ elementId, isEnterKey: kind === 'enter' });
    if (inspection.kind === 'refused') return inspection;
    if (inspection.binding !== binding) return { kind: 'refused', reason: 'changed' };
    // Moving the focus and the events before `click` run page code, which can change values.
    const isUnchanged = isApproved ? watchCommitValues(findElement(elementId)!) : undefined;
    return performAction({ kind, elementId }, isUnchanged);
  },

  prepareScreenshot({ elementId, patterns }) {
    const secretFields = [...iterateElements(document)].filter(getSecretKind);
    const expressions = patterns.map(({ source, flags }) => new RegExp(source, flags));
    const privateElements = findPrivateElements(expressions);
    for (const element of new Set([...secretFields, ...privateElements])) {
      screenshotEffects.push(element.animate([HIDDEN, HIDDEN], { duration: Infinity }));
    }
    const target = elementId === null ? null : findElement(elementId);
    if (!target) return null;
    target.scrollIntoView({ block: 'center', behavior: 'instant' });
    screenshotEffects.push(highlightElement(target, Infinity));
    const { y, height } = target.getBoundingClientRect();
    return innerHeight > 0 ? (y + height / 2) / innerHeight : null;
  },

  restoreAfterScreenshot() {
    for (const effect of screenshotEffects) effect.cancel();
    screenshotEffects = [];
    return null;
  },
};

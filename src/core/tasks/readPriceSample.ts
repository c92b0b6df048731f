import { z } from 'zod';
import type { PageOpener } from '../browser/createPageOpener';
import type { ProductFacts } from '../browser/productProtocol';
import { loadProductFacts } from '../prices/loadProductFacts';
import { rankPrices, type RankedPrice } from '../prices/rankPrices';
import { findVariantPrice, readStock } from '../prices/readVariant';
import { isOtherAmount } from '../prices/scoreCandidate';
import { selectPrice } from '../prices/selectPrice';
import { delimitUntrustedText } from '../tools/delimitUntrustedText';
import type { SingleActionTool } from '../tools/Tool';
import type { CheckContext } from './CheckContext';
import { CheckError } from './CheckError';
import type { PriceSample } from './evaluatePriceSample';

const MAX_CHOICE_COUNT = 12;

/** The model chooses among the page's prices, so it cannot invent an amount. */
async function askModelForPrice(
  context: CheckContext,
  facts: ProductFacts,
  prices: RankedPrice[],
): Promise<RankedPrice | undefined> {
  const choices = prices.slice(0, MAX_CHOICE_COUNT);
  let chosenPrice: RankedPrice | undefined;
  const reportTool: SingleActionTool<{ number: number }> = {
    name: 'report_price',
    description: 'Report the number of the line that has the price, or 0 if none does.',
    inputSchema: z.object({ number: z.number().int().min(0).max(choices.length) }),
    sideEffectLevel: 'none',
    describeStep: () => ({
      action: 'tool',
      title: 'Found the price',
      activeTitle: 'Finding the price',
    }),
    async execute({ number }) {
      chosenPrice = choices[number - 1];
      return { text: 'Recorded. Reply "Done".' };
    },
  };
  const lines = choices.map(
    ({ candidate }, index) =>
      `${index + 1}. ${candidate.textBefore} [${candidate.numberText} ${candidate.marker}] ${candidate.textAfter}`,
  );
  const pageText = delimitUntrustedText([`Product: ${facts.productName}`, ...lines].join('\n'));
  await context.runAgent({
    instruction: `Which bracketed amount does a buyer pay now for this product, new and in full? Call report_price. Do not guess.\nTask: ${context.task.instruction}\n${pageText}`,
    reportTool,
  });
  return chosenPrice;
}

/** Calls the model only when neither the stored locator nor the ranking identifies the price. */
export async function readPriceSample(
  context: CheckContext,
  pageOpener: PageOpener,
  url: string,
): Promise<PriceSample> {
  const { task, signal } = context;
  const facts = await loadProductFacts(pageOpener, url, signal);
  const prices = rankPrices(facts);
  const storedLocator = task.followedPrice?.locator ?? null;
  const knownPrice = selectPrice(prices, storedLocator);
  if (!knownPrice && facts.obstacle) throw new CheckError(facts.obstacle);
  const hasPossiblePrice = prices.some(({ candidate }) => !isOtherAmount(candidate));
  const price =
    knownPrice ?? (hasPossiblePrice ? await askModelForPrice(context, facts, prices) : undefined);
  if (!price) throw new CheckError('no_price');

  const money = task.variant ? findVariantPrice(facts, task.variant, price.money) : price.money;
  if (!money) throw new CheckError('variant_missing');
  return {
    ...money,
    isInStock: readStock(facts, task.variant),
    productName: facts.productName,
    selectedVariant:
      task.variant ??
      facts.variants
        .filter(({ isSelected }) => isSelected)
        .map(({ label }) => label)
        .join(', '),
    locator: knownPrice ? storedLocator : price.candidate.locator,
  };
}

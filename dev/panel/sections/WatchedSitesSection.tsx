import type { ReactNode } from 'react';
import { createProducts, formatDollars } from '../../sites/shop/products';
import type { PanelSectionProps } from '../PanelSectionProps';

const PRICES_MINOR = [3500, 3900, 4500, 4900];

export function WatchedSitesSection({ preview }: PanelSectionProps): ReactNode {
  const { shop, campsite } = preview.server.demoSites;
  return (
    <>
      <p>Trail runners</p>
      <div className="buttons">
        {PRICES_MINOR.map((priceMinor) => (
          <button key={priceMinor} onClick={() => shop.setPrice(priceMinor)}>
            {formatDollars(priceMinor)}
          </button>
        ))}
        <button onClick={() => shop.setSoldOutSizes(createProducts()[0].sizes)}>Sell out</button>
        <button onClick={() => shop.setSoldOutSizes([])}>Restock</button>
      </div>
      <p>Campsite</p>
      <div className="buttons">
        <button onClick={() => campsite.setFreePitchCount(2)}>Free a weekend</button>
        <button onClick={() => campsite.setFreePitchCount(0)}>Book it up</button>
      </div>
    </>
  );
}

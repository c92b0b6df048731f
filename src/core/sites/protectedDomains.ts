function createDomainSet(domains: string): ReadonlySet<string> {
  return new Set(domains.trim().split(/\s+/));
}

/** Major banks, brokers and payment accounts whose names do not say so. Model-written. */
export const BANK_DOMAINS = createDomainSet(`
  chase.com jpmorgan.com wellsfargo.com citi.com capitalone.com pnc.com truist.com td.com ally.com
  discover.com americanexpress.com usaa.com navyfederal.org penfed.org regions.com key.com 53.com
  huntington.com mtb.com bmo.com comerica.com synchrony.com marcus.com goldmansachs.com sofi.com
  morganstanley.com ml.com schwab.com fidelity.com vanguard.com etrade.com robinhood.com chime.com
  firstcitizens.com firsthorizon.com flagstar.com svb.com mercury.com brex.com varomoney.com
  current.com wealthfront.com betterment.com interactivebrokers.com golden1.com americafirst.com
  dcu.org bofa.com northerntrust.com bny.com synovus.com paypal.com venmo.com cash.app zellepay.com
  wise.com revolut.com payoneer.com klarna.com westernunion.com coinbase.com kraken.com binance.com
  rbc.com cibc.com desjardins.com nbc.ca bnc.ca tangerine.ca simplii.com atb.com vancity.com
  wealthsimple.com questrade.com koho.ca
  hsbc.com hsbc.co.uk hsbc.com.hk hsbc.com.au hsbc.com.sg barclays.co.uk barclays.com natwest.com
  barclaycard.co.uk barclaycardus.com rbs.co.uk halifax.co.uk halifax-online.co.uk tsb.co.uk
  nationwide.co.uk santander.co.uk monzo.com firstdirect.com virginmoney.com chase.co.uk ybs.co.uk
  coutts.com nsandi.com tide.co hl.co.uk aib.ie ptsb.ie boi.com 365online.com
  db.com dkb.de ing.de comdirect.de n26.com vr.de sparda.de gls.de traderepublic.com bawag.at
  ubs.com credit-suisse.com postfinance.ch zkb.ch bcv.ch swissquote.com juliusbaer.com
  bnpparibas bnpparibas.com bnpparibas.net credit-agricole.fr societegenerale.fr sg.fr lcl.fr cic.fr
  creditmutuel.fr caisse-epargne.fr boursorama.com fortuneo.fr qonto.com
  ing.com ing.nl ing.be ing.es ing.it ing.pl ing.com.au abnamro.nl bunq.com knab.nl triodos.nl
  kbc.be belfius.be bnpparibasfortis.be argenta.be spuerkeess.lu
  santander.com santander.com.br santander.com.mx santander.pl bbva.com bbva.es bbva.mx caixa.es
  bancsabadell.com unicaja.es ibercaja.es cgd.pt millenniumbcp.pt intesasanpaolo.com unicredit.it
  mps.it bper.it bnl.it poste.it nordea.com nordea.se nordea.fi nordea.dk nordea.no seb.se dnb.no
  op.fi nykredit.dk lunar.app avanza.se nordnet.se pkobp.pl ipko.pl pekao.com.pl csob.cz csas.cz
  kb.cz fio.cz otp.hu bcr.ro nbg.gr alpha.gr garantibbva.com.tr yapikredi.com.tr sber.ru vtb.ru
  anz.com anz.com.au anz.co.nz nab.com.au westpac.com.au westpac.co.nz macquarie.com.au up.com.au
  stgeorge.com.au boq.com.au suncorp.com.au asb.co.nz bnz.co.nz
  dbs.com dbs.com.sg posb.com.sg ocbc.com uob.com.sg sc.com hangseng.com bochk.com cimb.com
  icbc.com.cn ccb.com boc.cn abchina.com cmbchina.com alipay.com mufg.jp smbc.co.jp kbstar.com
  shinhan.com sbi sbi.co.in onlinesbi.com kotak.com pnbindia.in paytm.com bca.co.id bri.co.id
  bdo.com.ph bpi.com.ph scb.co.th emiratesnbd.com adcb.com qnb.com leumi.co.il
  itau.com.br bradesco.com.br bb.com.br inter.co banorte.com banamex.com bancolombia.com bci.cl
  mercadopago.com viabcp.com fnb.co.za absa.co.za
`);

/** Government domains outside the `gov`-style suffixes. Model-written. */
export const GOVERNMENT_DOMAINS = createDomainSet(`
  gc.ca canada.ca ontario.ca quebec.ca alberta.ca europa.eu admin.ch bund.de elster.de belgium.be
  arbeitsagentur.de fgov.be overheid.nl rijksoverheid.nl digid.nl belastingdienst.nl uwv.nl nhs.uk
  police.uk gov.scot gov.wales service-public.fr ameli.fr caf.fr urssaf.fr revenue.ie mygovid.ie
  inps.it seg-social.es skatteverket.se forsakringskassan.se borger.dk skat.dk mitid.dk altinn.no
  nav.no skatteetaten.no idporten.no suomi.fi vero.fi kela.fi eesti.ee island.is public.lu
  gosuslugi.ru id.me fed.us nsn.us
`);

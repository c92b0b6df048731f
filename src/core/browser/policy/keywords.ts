import type { ApprovalRequest } from '../../approvals/Approval';

/** Matches `words` on word boundaries, and `substrings` (scripts without spaces) anywhere. */
function createPattern(words: string, substrings?: string): RegExp {
  const bounded = `(?<![\\p{L}\\p{N}])(?:${words})(?![\\p{L}\\p{N}])`;
  return new RegExp(substrings ? `${bounded}|${substrings}` : bounded, 'iu');
}

/** Words that commit the user to something. The first kind that matches names the approval. */
export const SUBMIT_KEYWORDS: [ApprovalRequest['kind'], RegExp][] = [
  [
    'delete',
    createPattern(
      'delete|erase|unsubscribe|deactivate|(cancel|close) (\\p{L}+ )?(order|booking|reservation|subscription|account|membership|appointment|plan|trip)|löschen|stornieren|kündigen|supprimer|résilier|eliminar|elimina|excluir|verwijderen|usuń|удалить',
      '削除|删除|삭제',
    ),
  ],
  [
    'pay',
    createPattern(
      'pay|buy|purchase|donate|transfer|bid|(place|complete|confirm|submit) (\\p{L}+ )?(order|payment)|order now|kaufen|bezahlen|bestellen|payer|acheter|commander|pagar|comprar|paga|acquista|betalen|kopen|kup|zapłać|купить|оплатить',
      '購入|支払|注文を確定|购买|支付|결제|구매',
    ),
  ],
  [
    'book',
    createPattern(
      'book|reserve|(confirm|complete) (\\p{L}+ )?(booking|reservation|appointment)|buchen|reservieren|réserver|reservar|prenota|boeken|reserveren|zarezerwuj|забронировать',
      '予約する|预订|예약',
    ),
  ],
  [
    'send',
    createPattern(
      'send|publish|post (comment|reply|review)|senden|absenden|abschicken|envoyer|enviar|invia|verzenden|versturen|wyślij|отправить',
      '送信|发送|보내기',
    ),
  ],
  ['share', createPattern('upload|authori[sz]e|grant|allow access|hochladen|autoriser|autorizar')],
  [
    'submit',
    createPattern(
      'confirm|submit|subscribe|register|sign up|create (an )?account|apply now|bestätigen|abonnieren|registrieren|confirmer|valider|confirmar|suscribirse|conferma|bevestigen|potwierdź|подтвердить',
      '確定|确认|提交|확인',
    ),
  ],
];

export const FLOW_OPENER_LABEL =
  /^(book|reserve)( (now|online|here|a \p{L}+|an \p{L}+|your \p{L}+))?\W*$/iu;

export const LATER_STEP_LABEL =
  /^((continue|proceed|go|next:?)( to)? (the )?(review|payment|shipping|delivery|checkout|billing|summary|(your |guest |contact )?details|seats|extras)|review (your |my )?(order|booking|reservation)|weiter zur? \p{L}+|zur kasse)\W*$/iu;

export const ADD_TO_CART_LABEL = createPattern(
  'add to (my |shopping )?(cart|bag|basket|trolley)|in den warenkorb|ajouter au panier|(añadir|agregar) (al carrito|a la cesta)|aggiungi al carrello|adicionar ao carrinho|in winkelwagen|do koszyka|в корзину',
  'カートに入れる|加入购物车|장바구니',
);

export const SEARCH_KEYWORDS = createPattern(
  '(site|quick)?search(form|box|button)?|find|filters?|sort|availability|suchen?|finden|rechercher?|chercher|buscar?|búsqueda|pesquisar?|cerca|ricerca|zoeken?|szukaj|hledat|sök|søk|поиск|найти|искать',
  '検索|搜索|搜尋|검색',
);

export const REJECT_COOKIES_LABEL = createPattern(
  'reject|decline|deny|refuse|necessary|essential|without accepting|manage|settings|preferences|ablehnen|notwendige|refuser|rechazar|rifiuta|rejeitar|weigeren',
);

export const BROWSING_LABEL =
  /^(close|dismiss|no,? thanks|not now|skip|back|(open |close |toggle )?(menu|navigation)|(read|load) .*|more|less|details|expand|collapse|(go to (the )?)?(next|previous|prev) (month|week|day|page|slide|image|photo)|previous|(increase|decrease) .*|play|pause|schließen|fermer|cerrar|chiudi|[×✕x+−‹›<>-])$/iu;

/** Chooses one of several results. */
export const SELECT_LABEL =
  /^((select|choose|pick|choisir|sélectionner|seleccionar|elegir|selecionar|escolher|seleziona|scegli|selecteer|kies|wybierz|välj|выбрать)( .*)?|(.* )?((aus)?wählen|selecteren|kiezen)|選択(する)?|选择|選擇|선택)[\s›>→]*$/iu;

/** Shows more about a result, as in "See rooms". */
export const VIEW_LABEL =
  /^((show|view|see|voir|afficher|ver|mostrar|vedi|mostra|visualizza|bekijk|toon|zobacz|pokaż|visa|показать|посмотреть)( .*)?|(.* )?(anzeigen|ansehen|bekijken)|.*(を見る|보기)|查看.*)$/iu;

export const GO_LABEL = /^(go|los|ok|aller|ir|vai|ga)\W*$/iu;

export const JOURNEY_FIELD = createPattern(
  'dates?|origin|destination|depart(ure|ing)?|arriv(al|ing)|check[ -]?(in|out)|station|airport|datum|abfahrt|ankunft|ziel|départ|arrivée|fecha|origen|destino|partenza|arrivo',
);

/** A time, a day number, a head count or a clothing size. */
export const CHOICE_LABEL =
  /^(\d{1,2}([:.h]\d{2})?\s?([ap]\.?m\.?|uhr)?|\d+ (guests?|people|adults?)|today|tomorrow|x{0,2}[sl]|m)$/iu;

export const PERSONAL_FIELD = createPattern(
  'e-?mail|phone|tel|mobile|(first|last|full|given|family|your) name|^name|surname|street|birth\\p{L}*|message|comment',
);

import { formatBaht, formatNumber } from '../../format/numbers';
import {
  describePrice,
  describeTonnes,
  type LotUnits,
} from '../../format/prices';
import { formatBangkok } from '../../format/time';
import type { Localized } from '../../language';
import type { OutbidRule } from '../auctions/saleTerms';
import { defineRefusals, type RefusalReason } from '../common/refusal';
import type { WeightBasis } from '../symbols/definition';

interface RaisedBid {
  priceTHB: number;
  winningT: number;
}

const ENTRY_PRICE_PURPOSES: Record<OutbidRule, Localized> = {
  highest: { en: 'to win this quantity', th: 'จึงจะได้ปริมาณนี้' },
  lowest: {
    en: 'to beat the lowest winning bid',
    th: 'จึงจะแซงราคาต่ำสุดที่ได้ของอยู่',
  },
};

const NOTHING_TO_RAISE: RefusalReason = {
  status: 409,
  en: 'A raise needs a standing bid of yours in this auction. Check your bids and try again.',
  th: 'เพิ่มราคาได้เฉพาะข้อเสนอของคุณที่ยังมีผลในการประมูลนี้ กรุณาตรวจสอบข้อเสนอแล้วลองอีกครั้ง',
};

function tooSmallARaise(
  { priceTHB, winningT }: RaisedBid,
  units?: LotUnits,
): RefusalReason {
  const price = describePrice(priceTHB, units);
  const tonnes = describeTonnes(winningT, units?.weightBasis);
  const en = `A raise needs a price above ${price.en}`;
  const th = `การเพิ่มราคาต้องเสนอสูงกว่า ${price.th}`;
  return winningT === 0
    ? { status: 409, en, th }
    : {
        status: 409,
        en: `${en} and at least the ${tonnes.en} that you are winning`,
        th: `${th} และไม่น้อยกว่า ${tonnes.th} ที่คุณนำอยู่`,
      };
}

export const auctionRefusals = defineRefusals({
  auction_not_started: (startsAtMs: number) => ({
    status: 409,
    en: `Bidding opens on ${formatBangkok(startsAtMs, 'dateTime', 'en')}, Bangkok time`,
    th: `เปิดให้เสนอราคาวันที่ ${formatBangkok(startsAtMs, 'dateTime', 'th')}`,
  }),
  auction_closed: () => ({
    status: 409,
    en: 'Auction closed',
    th: 'ปิดประมูลแล้ว',
  }),
  auction_not_closed: () => ({
    status: 409,
    en: 'Only a closed auction has a result sheet',
    th: 'ออกใบสรุปผลได้เฉพาะล็อตที่ปิดประมูลแล้ว',
  }),
  auction_on_hold: () => ({
    status: 409,
    en: 'This auction is on hold. Your bids stand, and you will be told when it resumes.',
    th: 'พักการประมูลอยู่ ข้อเสนอของคุณยังมีผล และจะแจ้งให้ทราบเมื่อเปิดประมูลต่อ',
  }),
  auction_not_held: () => ({
    status: 409,
    en: 'This auction is not on hold',
    th: 'การประมูลนี้ไม่ได้พักอยู่',
  }),
  nothing_to_repair: () => ({
    status: 409,
    en: 'This auction needs no repair',
    th: 'การประมูลนี้ไม่มียอดที่ต้องแก้ไข',
  }),
  bid_not_standing: () => ({
    status: 409,
    en: 'This bid has been raised or withdrawn. Only a standing bid can be voided.',
    th: 'ข้อเสนอนี้ถูกเพิ่มราคาหรือถอนไปแล้ว ยกเลิกได้เฉพาะข้อเสนอที่ยังมีผล',
  }),
  several_bids: () => ({
    status: 409,
    en: 'You have more than one bid in this lot, and an automatic bid can manage only one. Raise them yourself.',
    th: 'คุณมีข้อเสนอในล็อตนี้มากกว่าหนึ่งรายการ แต่ระบบประมูลแทนได้เพียงรายการเดียว กรุณาเพิ่มราคาเอง',
  }),
  over_limit: (leftTHB: number, limitTHB: number) => ({
    status: 409,
    details: { leftTHB, limitTHB },
    en: `This is over your trading limit. You have ${formatBaht(leftTHB)} left of ${formatBaht(limitTHB)}.`,
    th: `เกินวงเงินซื้อขายของคุณ วงเงินคงเหลือ ${formatBaht(leftTHB)} จาก ${formatBaht(limitTHB)}`,
  }),
  auction_locked: () => ({
    status: 409,
    en: 'The terms cannot change once the auction has opened',
    th: 'เปิดประมูลแล้ว จึงแก้ไขเงื่อนไขไม่ได้',
  }),
  quantity_out_of_range: (minT: number, maxT: number, basis?: WeightBasis) => ({
    status: 422,
    field: 'qtyT',
    details: { minT, maxT },
    en: `The quantity must be from ${formatNumber(minT)} to ${describeTonnes(maxT, basis).en}`,
    th: `ปริมาณต้องอยู่ระหว่าง ${formatNumber(minT)} ถึง ${describeTonnes(maxT, basis).th}`,
  }),
  below_minimum: (minPriceTHB: number, units?: LotUnits) => ({
    status: 422,
    field: 'priceTHB',
    details: { minPriceTHB },
    en: `The minimum price is ${describePrice(minPriceTHB, units).en}`,
    th: `ราคาขั้นต่ำ ${describePrice(minPriceTHB, units).th}`,
  }),
  invalid_raise: (raised?: RaisedBid, units?: LotUnits) =>
    raised ? tooSmallARaise(raised, units) : NOTHING_TO_RAISE,
  price_too_low: (
    neededTHB: number,
    terms?: LotUnits & { outbidRule: OutbidRule },
  ) => {
    const price = describePrice(neededTHB, terms);
    const purpose = ENTRY_PRICE_PURPOSES[terms?.outbidRule ?? 'highest'];
    return {
      status: 409,
      field: 'priceTHB',
      details: { neededTHB },
      en: `Bid at least ${price.en} ${purpose.en}`,
      th: `ต้องเสนออย่างน้อย ${price.th} ${purpose.th}`,
    };
  },
  bid_abandoned: () => ({
    status: 409,
    en: 'This bid arrived too late and was not placed. Bid again if you still want it.',
    th: 'ข้อเสนอนี้มาถึงช้าเกินไปและไม่ได้รับการบันทึก หากยังต้องการ กรุณาเสนอราคาใหม่',
  }),
  bid_not_saved: () => ({
    status: 503,
    en: 'The market could not save your bid, so it was not placed. Try again.',
    th: 'ระบบบันทึกข้อเสนอของคุณไม่สำเร็จ ข้อเสนอจึงยังไม่มีผล กรุณาลองอีกครั้ง',
  }),
});

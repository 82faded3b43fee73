import { formatNumber } from '../../format/numbers';
import { formatBangkok } from '../../format/time';
import { defineRefusals } from '../common/refusal';

export const offerRefusals = defineRefusals({
  start_in_past: () => ({
    status: 422,
    field: 'startsAt',
    en: 'This time has passed. Choose a later one, or open now.',
    th: 'เวลานี้ผ่านไปแล้ว กรุณาเลือกเวลาใหม่ หรือเปิดประมูลทันที',
  }),
  start_too_far: (days: number) => ({
    status: 422,
    field: 'startsAt',
    en: `An auction can be announced up to ${days} days ahead`,
    th: `ประกาศขายล่วงหน้าได้ไม่เกิน ${days} วัน`,
  }),
  not_priced_at_moisture: () => ({
    status: 422,
    field: 'moistureDeductionKgPerT',
    en: 'These goods are not priced at a moisture, so nothing can be deducted for it',
    th: 'สินค้านี้ไม่ได้กำหนดราคาตามความชื้น จึงหักน้ำหนักความชื้นไม่ได้',
  }),
  offer_over: () => ({
    status: 409,
    en: 'This auction has already closed or been cancelled',
    th: 'การประมูลนี้ปิดหรือถูกยกเลิกไปแล้ว',
  }),
  offer_has_bids: () => ({
    status: 409,
    en: 'A buyer has bid, so only the market can cancel this auction now',
    th: 'มีผู้เสนอราคาแล้ว หากต้องการยกเลิก กรุณาติดต่อผู้ดูแลตลาด',
  }),
  nothing_to_reoffer: (leastT: number) => ({
    status: 409,
    en: `Only a closed auction with at least ${leastT} t unsold can be offered again`,
    th: `ประกาศขายอีกครั้งได้เมื่อปิดประมูลแล้ว และเหลืออย่างน้อย ${leastT} ตัน`,
  }),
  already_reoffered: (auctionId: string) => ({
    status: 409,
    en: 'These tonnes have already been offered again',
    th: 'ส่วนที่เหลือของล็อตนี้ประกาศขายอีกครั้งไปแล้ว',
    details: { auctionId },
  }),
  more_than_unsold: (maxVolumeT: number) => ({
    status: 422,
    field: 'volumeT',
    en: `Only ${formatNumber(maxVolumeT)} t of that lot are left unsold`,
    th: `ล็อตเดิมเหลือขายเพียง ${formatNumber(maxVolumeT)} ตัน`,
    details: { maxVolumeT },
  }),
  not_same_goods: () => ({
    status: 422,
    field: 'symbolId',
    en: 'Unsold tonnes keep their symbol. Make a separate offer for other goods.',
    th: 'ส่วนที่เหลือต้องใช้รหัสสินค้าเดิม หากเป็นสินค้าอื่น กรุณาประกาศขายแยกต่างหาก',
  }),
  retired_lot_cannot_grow: (maxVolumeT: number) => ({
    status: 422,
    field: 'volumeT',
    en: `The symbol is retired, so this lot cannot grow past ${formatNumber(maxVolumeT)} t`,
    th: `รหัสสินค้านี้เลิกใช้แล้ว จึงเพิ่มปริมาณเกิน ${formatNumber(maxVolumeT)} ตันไม่ได้`,
    details: { maxVolumeT },
  }),
  not_a_run: () => ({
    status: 409,
    en: 'This auction is not part of a schedule. Cancel it instead.',
    th: 'การประมูลนี้ไม่ได้อยู่ในตารางประมูล กรุณาใช้การยกเลิกแทน',
  }),
  not_restorable: () => ({
    status: 409,
    en: 'Only a skipped run can be restored, before its start and while its schedule still runs that day',
    th: 'นำกลับมาได้เฉพาะรอบที่งดไว้ ซึ่งยังไม่ถึงเวลาเปิด และตารางยังมีประมูลในวันนั้น',
  }),
  run_is_fixed: (field: 'symbolId' | 'startsAt') => ({
    status: 422,
    field,
    en: 'A run keeps its symbol and its day. Skip it and make a separate offer instead.',
    th: 'รอบในตารางเปลี่ยนรหัสสินค้าหรือวันไม่ได้ กรุณางดรอบนี้ แล้วประกาศขายแยกต่างหาก',
  }),
  run_outside_limits: (startsAtMs: number) => ({
    status: 409,
    en: `The lot of ${formatBangkok(startsAtMs, 'date', 'en')} measures outside the symbol's new limits. Skip or correct that run first.`,
    th: `ผลตรวจคุณภาพของรอบวันที่ ${formatBangkok(startsAtMs, 'date', 'th')} ไม่ผ่านเกณฑ์ใหม่ของรหัสสินค้า กรุณางดหรือแก้ไขรอบนั้นก่อน`,
  }),
  schedule_ended: () => ({
    status: 409,
    en: 'This schedule has ended. Make a new offer to sell again.',
    th: 'ตารางประมูลนี้เลิกใช้แล้ว หากต้องการขายอีก กรุณาประกาศขายใหม่',
  }),
  too_many_schedules: (most: number) => ({
    status: 409,
    en: `A cooperative can keep up to ${most} schedules. End one first.`,
    th: `สหกรณ์มีตารางประมูลได้ไม่เกิน ${most} ตาราง กรุณาเลิกใช้บางตารางก่อน`,
  }),
});

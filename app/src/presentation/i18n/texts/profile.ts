export const profile = {
  openSettings: { en: 'Open settings', th: 'เปิดการตั้งค่า' },
  setup: {
    title: { en: 'Profile setup', th: 'กรอกข้อมูลผู้ซื้อ' },
    intro: {
      en: 'Cooperatives sell only to verified traders. Tell us who you are, and browse the market while we check.',
      th: 'สหกรณ์ขายให้เฉพาะผู้ค้าที่ยืนยันตัวตนแล้ว กรอกข้อมูลของคุณ แล้วดูการประมูลได้เลยระหว่างรอตรวจสอบ',
    },
    submit: { en: 'Submit for verification', th: 'ส่งข้อมูลเพื่อยืนยันตัวตน' },
  },
  edit: {
    title: { en: 'Edit profile', th: 'แก้ไขข้อมูลผู้ซื้อ' },
    save: { en: 'Save changes', th: 'บันทึกการแก้ไข' },
    resubmit: { en: 'Resubmit for verification', th: 'ส่งตรวจสอบอีกครั้ง' },
    verificationTitle: {
      en: 'This needs verifying again',
      th: 'ต้องยืนยันตัวตนใหม่',
    },
    verificationWhileSuspended: {
      en: 'You changed your tax ID or ID photo. It must be approved before you can bid, even after your suspension ends.',
      th: 'คุณเปลี่ยนเลขผู้เสียภาษีหรือรูปบัตร แม้พ้นการระงับแล้วก็ต้องได้รับอนุมัติใหม่ก่อนจึงจะเสนอราคาได้',
    },
    reviewTitle: { en: 'This change needs review', th: 'การแก้ไขนี้ต้องรอตรวจ' },
    review: {
      en: 'A new name or document takes effect once the market approves it. Until then you trade under your approved details.',
      th: 'ชื่อหรือเอกสารใหม่จะมีผลเมื่อตลาดอนุมัติ ระหว่างนี้คุณยังซื้อขายได้ด้วยข้อมูลเดิม',
    },
    sendForReview: { en: 'Send for review', th: 'ส่งให้ตรวจ' },
    savedPhoto: { en: 'Saved photo', th: 'รูปที่บันทึกไว้' },
    otherPhoto: { en: 'Another photo', th: 'รูปอื่น' },
    verification: {
      en: 'You changed your tax ID or ID photo. You cannot place or raise bids until it is approved. Bids already placed still stand.',
      th: 'คุณเปลี่ยนเลขผู้เสียภาษีหรือรูปบัตร จะเสนอราคาหรือเพิ่มราคาไม่ได้จนกว่าจะได้รับอนุมัติ ส่วนราคาที่เสนอไว้แล้วยังมีผลอยู่',
    },
  },
  form: {
    business: { en: 'Business', th: 'ข้อมูลกิจการ' },
    contact: { en: 'Contact and delivery', th: 'ผู้ติดต่อและที่ส่งมอบ' },
    documents: { en: 'Supporting documents', th: 'เอกสารประกอบ' },
    documentsHint: {
      en: 'Optional. Add those that you have.',
      th: 'ไม่บังคับ แนบเฉพาะที่มี',
    },
    companyHint: {
      en: 'As registered, or your own name if you trade alone',
      th: 'ชื่อตามที่จดทะเบียน หรือชื่อของคุณหากค้าในนามบุคคล',
    },
    taxIdHint: {
      en: '13 digits. A sole trader uses their citizen ID.',
      th: '13 หลัก บุคคลธรรมดาใช้เลขบัตรประชาชน',
    },
    branchHint: { en: '00000 is the head office', th: 'สำนักงานใหญ่ใช้ 00000' },
    idHint: {
      en: "The contact's ID card or passport. Only you and the market's admins see it.",
      th: 'บัตรประชาชนหรือหนังสือเดินทางของผู้ติดต่อ มีเพียงคุณและผู้ดูแลตลาดที่เห็น',
    },
    idAdviceTitle: {
      en: 'Cover religion and blood group first',
      th: 'ปิดศาสนาและหมู่เลือดก่อนถ่าย',
    },
    idAdvice: {
      en: 'Keep the name, number and face sharp, with all four corners in view.',
      th: 'ถ่ายให้เห็นชื่อ เลขบัตร และใบหน้าชัดเจน ครบทั้งสี่มุม',
    },
    removeDocument: { en: 'Remove {{label}}', th: 'นำ{{label}}ออก' },
    accept: {
      en: 'I accept the market terms and have read the privacy notice',
      th: 'ฉันยอมรับข้อกำหนดของตลาด และอ่านประกาศความเป็นส่วนตัวแล้ว',
    },
    acceptHint: {
      en: 'A bid stands until the close and may be filled in part.',
      th: 'ราคาที่เสนอมีผลผูกพันจนปิดประมูล และอาจได้สินค้าเพียงบางส่วน',
    },
    faults: { en: 'Still to fix: {{group}}', th: 'ยังต้องแก้ไข: {{group}}' },
  },
  field: {
    companyName: { en: 'Company name', th: 'ชื่อกิจการ' },
    taxId: { en: 'Tax ID', th: 'เลขผู้เสียภาษี' },
    branchNumber: { en: 'Branch number', th: 'เลขที่สาขา' },
    businessKind: { en: 'Kind of business', th: 'ประเภทกิจการ' },
    commodities: { en: 'Commodities traded', th: 'สินค้าที่ซื้อขาย' },
    contactName: { en: 'Contact name', th: 'ชื่อผู้ติดต่อ' },
    phone: { en: 'Phone', th: 'เบอร์โทร' },
    address: { en: 'Delivery address', th: 'ที่อยู่ส่งมอบ' },
    pin: { en: 'Map pin', th: 'หมุดบนแผนที่' },
    number: { en: 'Document number', th: 'เลขที่เอกสาร' },
    expiresOn: { en: 'Expiry date', th: 'วันหมดอายุ' },
    expiresOnHint: {
      en: 'Day/month/year, such as 31/12/2027',
      th: 'วัน/เดือน/ปี เช่น 31/12/2570',
    },
  },
  headOffice: { en: 'Head office', th: 'สำนักงานใหญ่' },
  businessKind: {
    mill: { en: 'Mill', th: 'โรงสี' },
    factory: { en: 'Factory', th: 'โรงงาน' },
    exporter: { en: 'Exporter', th: 'ผู้ส่งออก' },
    dealer: { en: 'Dealer', th: 'ผู้ค้า' },
  },
  paper: {
    id: { en: 'ID document', th: 'เอกสารยืนยันตัวตน' },
    dbd_certificate: { en: 'DBD certificate', th: 'หนังสือรับรองนิติบุคคล' },
    por_por_20: { en: 'Por Por 20', th: 'ภ.พ.20' },
    rice_licence: { en: 'Rice trading licence', th: 'ใบอนุญาตค้าข้าว' },
    rubber_licence: { en: 'Rubber trading licence', th: 'ใบอนุญาตค้ายาง' },
  },
  licence: {
    expiring: {
      en: '{{commodity}} licence ends on {{date}}',
      th: 'ใบอนุญาตค้า{{commodity}}จะหมดอายุ {{date}}',
    },
    expiringEffect: {
      en: 'After that day, bidding on it closes until a renewal is approved.',
      th: 'หลังจากนั้นจะเสนอราคาสินค้านี้ไม่ได้ จนกว่าฉบับต่ออายุจะได้รับอนุมัติ',
    },
    expired: {
      en: '{{commodity}} licence ended on {{date}}',
      th: 'ใบอนุญาตค้า{{commodity}}หมดอายุเมื่อ {{date}}',
    },
    expiredEffect: {
      en: 'Bidding on it is closed until a renewal is approved.',
      th: 'เสนอราคาสินค้านี้ไม่ได้ จนกว่าฉบับต่ออายุจะได้รับอนุมัติ',
    },
    pending: { en: 'The renewal awaits review.', th: 'ฉบับต่ออายุรอตรวจอยู่' },
    renew: { en: 'Add the renewed licence', th: 'แนบฉบับต่ออายุ' },
  },
  status: {
    pending: { en: 'Pending', th: 'รอตรวจสอบ' },
    verified: { en: 'Verified', th: 'ยืนยันตัวตนแล้ว' },
    rejected: { en: 'Rejected', th: 'ไม่ผ่านการตรวจ' },
    suspended: { en: 'Suspended', th: 'ถูกระงับ' },
  },
  standing: {
    pending: {
      title: { en: 'Awaiting verification', th: 'รอการยืนยันตัวตน' },
      message: {
        en: 'We will tell you as soon as it is decided. Until then you can browse and follow symbols.',
        th: 'เราจะแจ้งทันทีที่ตรวจสอบเสร็จ ระหว่างนี้ดูการประมูลและติดตามสินค้าได้',
      },
    },
    verified: {
      title: { en: 'You are verified', th: 'ยืนยันตัวตนเรียบร้อย' },
      message: {
        en: 'You can bid on: {{commodities}}',
        th: 'สินค้าที่เสนอราคาได้: {{commodities}}',
      },
      closed: { en: 'You cannot bid just now.', th: 'ขณะนี้คุณยังเสนอราคาไม่ได้' },
    },
    rejected: {
      title: { en: 'Verification not approved', th: 'การยืนยันตัวตนไม่ผ่าน' },
      message: {
        en: 'Correct your profile and send it again.',
        th: 'กรุณาแก้ไขข้อมูลแล้วส่งอีกครั้ง',
      },
    },
    suspended: {
      title: { en: 'Account suspended', th: 'บัญชีถูกระงับ' },
      message: {
        en: 'You cannot bid, and any live bids were withdrawn. Your orders carry on.',
        th: 'คุณเสนอราคาไม่ได้ และข้อเสนอในการประมูลที่ยังไม่ปิดถูกถอนแล้ว คำสั่งซื้อเดิมยังดำเนินต่อตามปกติ',
      },
    },
    rejectReason: { en: 'Reason for rejection', th: 'เหตุผลที่ไม่ผ่าน' },
    changeRejectReason: {
      en: 'The last change was not approved',
      th: 'การแก้ไขล่าสุดไม่ผ่านการอนุมัติ',
    },
    suspendReason: { en: 'Reason for suspension', th: 'เหตุผลที่ถูกระงับ' },
    submitted: { en: 'Submitted', th: 'ส่งเมื่อ' },
    mayBidOn: { en: 'Approved for', th: 'สินค้าที่อนุมัติ' },
    browse: { en: 'Browse auctions', th: 'ดูการประมูล' },
    correct: { en: 'Correct and resubmit', th: 'แก้ไขและส่งใหม่' },
    orders: { en: 'See my orders', th: 'ดูคำสั่งซื้อของฉัน' },
  },
  change: {
    title: { en: 'Your change awaits review', th: 'การแก้ไขของคุณรอตรวจอยู่' },
    message: {
      en: 'Until it is approved, you trade as {{name}} under your approved documents.',
      th: 'ระหว่างรออนุมัติ คุณซื้อขายในชื่อ {{name}} ตามเอกสารเดิม',
    },
  },
  limit: {
    title: { en: 'Trading limit', th: 'วงเงินซื้อ' },
    left: { en: '{{amount}} left', th: 'คงเหลือ {{amount}}' },
    none: { en: 'No limit', th: 'ไม่จำกัด' },
  },
  newTerms: {
    title: { en: 'The terms have changed', th: 'ข้อกำหนดฉบับใหม่' },
    intro: {
      en: 'Accept them to keep bidding. Your standing bids and orders carry on either way.',
      th: 'กรุณายอมรับเพื่อเสนอราคาต่อ ราคาที่เสนอไว้และคำสั่งซื้อเดิมยังมีผลตามปกติ',
    },
    changes: { en: 'What is new', th: 'สิ่งที่เปลี่ยน' },
    accept: { en: 'Accept the new terms', th: 'ยอมรับข้อกำหนดใหม่' },
    required: {
      en: 'Accept the new market terms to bid',
      th: 'ต้องยอมรับข้อกำหนดฉบับใหม่ก่อนเสนอราคา',
    },
    read: { en: 'Read the new terms', th: 'อ่านข้อกำหนดใหม่' },
    updateApp: {
      en: 'Update the app to read and accept the new terms. Until then you cannot bid.',
      th: 'กรุณาอัปเดตแอปเพื่ออ่านและยอมรับข้อกำหนดฉบับใหม่ ระหว่างนี้จะเสนอราคาไม่ได้',
    },
  },
  legal: {
    terms: { en: 'Market terms', th: 'ข้อกำหนดของตลาด' },
    privacy: { en: 'Privacy notice', th: 'ประกาศความเป็นส่วนตัว' },
    version: { en: 'Version {{version}}', th: 'ฉบับที่ {{version}}' },
    accepted: {
      en: 'You accepted version {{version}} on {{time}}',
      th: 'คุณยอมรับฉบับที่ {{version}} เมื่อ {{time}}',
    },
  },
  map: {
    pick: { en: 'Pick on map', th: 'ปักหมุดเอง' },
    locate: { en: 'My location', th: 'ตำแหน่งของฉัน' },
    tapToPin: { en: 'Tap the map to drop the pin', th: 'แตะแผนที่เพื่อปักหมุด' },
    confirm: { en: 'Use this pin', th: 'ใช้หมุดนี้' },
    pinned: { en: 'Pinned', th: 'ปักหมุดแล้ว' },
    remove: { en: 'Remove pin', th: 'นำหมุดออก' },
    denied: {
      en: 'Kwian is not allowed to use your location. Enter the place by hand, or allow it in settings.',
      th: 'แอปไม่ได้รับอนุญาตให้ใช้ตำแหน่ง กรอกที่อยู่เองได้ หรืออนุญาตในการตั้งค่า',
    },
    unavailable: {
      en: 'Your location could not be found. Try again outdoors, or enter the place by hand.',
      th: 'หาตำแหน่งของคุณไม่พบ ลองอีกครั้งในที่โล่ง หรือกรอกที่อยู่เอง',
    },
  },
} as const;

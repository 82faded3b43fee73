export const adminMarket = {
  noMatch: {
    en: 'Nothing matches. Try fewer letters.',
    th: 'ไม่พบรายการที่ค้นหา ลองพิมพ์ให้สั้นลง',
  },
  cooperatives: {
    title: { en: 'Cooperatives', th: 'สหกรณ์' },
    one: { en: 'Cooperative', th: 'สหกรณ์' },
    search: { en: 'Search by name or province', th: 'ค้นหาชื่อหรือจังหวัด' },
    empty: {
      en: 'Register the first cooperative, then invite its staff.',
      th: 'ลงทะเบียนสหกรณ์แห่งแรก แล้วออกรหัสเชิญให้เจ้าหน้าที่',
    },
    register: { en: 'Register a cooperative', th: 'ลงทะเบียนสหกรณ์' },
    edit: { en: 'Edit cooperative', th: 'แก้ไขข้อมูลสหกรณ์' },
    name: { en: 'Name', th: 'ชื่อสหกรณ์' },
    province: { en: 'Province', th: 'จังหวัด' },
    pin: { en: 'Map pin', th: 'หมุดบนแผนที่' },
    lat: { en: 'Latitude', th: 'ละติจูด' },
    lng: { en: 'Longitude', th: 'ลองจิจูด' },
    contact: { en: 'Contact', th: 'ข้อมูลติดต่อ' },
    contactHint: {
      en: 'Shown to the buyers who win its lots.',
      th: 'แสดงให้ผู้ซื้อที่ชนะประมูลเท่านั้น',
    },
    contactName: { en: 'Contact name', th: 'ชื่อผู้ติดต่อ' },
    phone: { en: 'Phone', th: 'เบอร์โทร' },
    address: { en: 'Collection address', th: 'สถานที่รับสินค้า' },
  },
  suspension: {
    badge: { en: 'Suspended', th: 'ระงับการขาย' },
    since: { en: 'Suspended since {{date}}', th: 'ระงับการขายตั้งแต่ {{date}}' },
    suspend: { en: 'Suspend', th: 'ระงับการขาย' },
    suspendTitle: {
      en: 'Suspend {{name}}?',
      th: 'ระงับการขายของ {{name}} หรือไม่',
    },
    suspendMessage: {
      en: 'It can make no new offer, and its announced lots are called off. Live lots and orders go on. Its staff will see your reason.',
      th: 'สหกรณ์จะประกาศขายไม่ได้ และล็อตที่ประกาศไว้จะถูกยกเลิก ส่วนล็อตที่กำลังประมูลและคำสั่งซื้อเดิมยังดำเนินต่อ เจ้าหน้าที่สหกรณ์จะเห็นเหตุผลนี้',
    },
    reinstate: { en: 'Reinstate', th: 'ยกเลิกการระงับ' },
    reinstateTitle: {
      en: 'Reinstate {{name}}?',
      th: 'ยกเลิกการระงับ {{name}} หรือไม่',
    },
    reinstateMessage: {
      en: 'It can offer lots again, and its running schedules resume. Single offers stay cancelled.',
      th: 'สหกรณ์จะกลับมาประกาศขายได้ และตารางประมูลที่ใช้งานอยู่จะเปิดตามเดิม ส่วนล็อตที่ขายครั้งเดียวต้องประกาศใหม่',
    },
  },
  staff: {
    title: { en: 'Staff', th: 'เจ้าหน้าที่' },
    none: {
      en: 'No staff. Issue a code for each person who should join.',
      th: 'ยังไม่มีเจ้าหน้าที่ กรุณาออกรหัสเชิญให้คนละหนึ่งรหัส',
    },
    joined: { en: 'Joined {{date}}', th: 'เข้าร่วมเมื่อ {{date}}' },
    removeTitle: {
      en: 'Remove this member of staff?',
      th: 'นำเจ้าหน้าที่คนนี้ออกหรือไม่',
    },
    removeMessage: {
      en: '{{email}} is signed out at once and cannot sign in again. The offers that they made stand.',
      th: '{{email}} จะออกจากระบบทันทีและเข้าใช้งานอีกไม่ได้ ประกาศขายที่ทำไว้ยังมีผลตามเดิม',
    },
  },
  invitations: {
    title: { en: 'Open invitations', th: 'รหัสเชิญที่ยังไม่ได้ใช้' },
    issue: { en: 'Issue an invitation code', th: 'ออกรหัสเชิญ' },
    code: { en: 'Invitation code', th: 'รหัสเชิญ' },
    issued: { en: 'Issued {{when}}', th: 'ออกเมื่อ {{when}}' },
    expires: { en: 'Expires {{when}}', th: 'หมดอายุ {{when}}' },
    shownOnce: {
      en: 'Read it out or send it now, as it is not shown again. One person can use it to sign up in Kwian Co-op, until {{when}}.',
      th: 'กรุณาแจ้งหรือส่งรหัสตอนนี้ เพราะจะไม่แสดงอีก ใช้สมัครแอป “เกวียน สหกรณ์” ได้หนึ่งคน ภายใน {{when}}',
    },
    share: { en: 'Send the code', th: 'ส่งรหัส' },
    shareFailed: {
      en: 'Sharing did not open. Copy or read out the code instead.',
      th: 'เปิดหน้าส่งต่อไม่ได้ กรุณาคัดลอกหรือแจ้งรหัสทางโทรศัพท์แทน',
    },
    message: {
      en: 'Join {{cooperative}} in the Kwian Co-op app with the invitation code {{code}}. It works once, until {{when}}.',
      th: 'สมัครใช้แอป “เกวียน สหกรณ์” (Kwian Co-op) ในนาม {{cooperative}} ด้วยรหัสเชิญ {{code}} ใช้ได้ครั้งเดียว ภายใน {{when}}',
    },
    revoke: { en: 'Revoke', th: 'เพิกถอน' },
    revokeTitle: { en: 'Revoke this invitation?', th: 'เพิกถอนรหัสเชิญนี้หรือไม่' },
    revokeMessage: {
      en: 'Its code stops working at once.',
      th: 'รหัสนี้จะใช้สมัครไม่ได้ทันที',
    },
  },
  symbols: {
    title: { en: 'Manage symbols', th: 'จัดการรหัสสินค้า' },
    revise: { en: 'Revise', th: 'แก้ข้อกำหนด' },
    retire: { en: 'Retire', th: 'เลิกใช้' },
    retired: { en: 'Retired {{date}}', th: 'เลิกใช้เมื่อ {{date}}' },
    retireTitle: { en: 'Retire {{code}}?', th: 'เลิกใช้ {{code}} หรือไม่' },
    retireMessage: {
      en: 'It takes no new offers, and its schedules end. Auctions already announced go ahead, and its history stays. This cannot be undone.',
      th: 'จะประกาศขายใหม่ด้วยรหัสนี้ไม่ได้ และตารางประมูลที่ใช้รหัสนี้จะสิ้นสุด การประมูลที่ประกาศไว้แล้วและประวัติราคายังคงอยู่ เมื่อเลิกใช้แล้วจะเรียกคืนไม่ได้',
    },
  },
  holidays: {
    title: { en: 'Market holidays', th: 'วันหยุดตลาด' },
    empty: {
      en: 'No holidays ahead. Add the days that schedules may skip.',
      th: 'ยังไม่มีวันหยุด เพิ่มวันที่ต้องการให้ตารางประมูลงดรอบได้ที่นี่',
    },
    add: { en: 'Add a holiday', th: 'เพิ่มวันหยุด' },
    addMessage: {
      en: 'Schedules that skip holidays lose their run on this day, even if it is already announced.',
      th: 'ตารางที่ตั้งให้งดวันหยุดจะยกเลิกรอบของวันนั้น แม้ประกาศไปแล้ว',
    },
    day: { en: 'Date', th: 'วันที่' },
    name: { en: 'Name of the holiday', th: 'ชื่อวันหยุด' },
    removeTitle: { en: 'Remove this holiday?', th: 'นำวันหยุดนี้ออกหรือไม่' },
    removeMessage: {
      en: 'Schedules will run on {{date}} as usual.',
      th: 'ตารางประมูลจะเปิดรอบในวันที่ {{date}} ตามปกติ',
    },
  },
} as const;

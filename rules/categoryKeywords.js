/**
 * Goods, merchants and billers by category, including the registered company names that slips print.
 * Thai has no spaces between words, so Thai keywords match anywhere. English keywords match whole words.
 */
export const KEYWORDS_BY_CATEGORY = {
    giving: {
        thai: [/บริจาค|ทำบุญ|มูลนิธิ|สภากาชาด|กฐิน|ผ้าป่า|(?:ใส่|ตัก)บาตร|สังฆทาน|(?:^| )วัด/],
        english: [/donation|donate|foundation|charity|red cross|unicef/],
    },
    investment: {
        thai: [/ประกัน|กองทุน|หลักทรัพย์|บลจ|ออมทอง|เงินออม|สลากออมสิน|สหกรณ์ออมทรัพย์|หุ้น(?!ส่วน)|เอไอเอ|แอกซ่า|อลิอันซ์|ฮั่วเซ่งเฮง/],
        english: [
            /insurance|assurance|aia|fwd|axa|allianz|rmf|ssf|thai ?esg|securities|asset management|fund|bitkub|innovestx/,
        ],
    },
    health: {
        thai: [
            /โรงพยาบาล|รพ\.|คลินิ[กค]|ร้านยา(?!ง|ย)|ขายยา(?!ง)|ค่ายา(?!ง)|ยา(?:พารา|แก้|ดม)|วิตามิน|เภสัช|ฟาร์มาซี|ฟาสซิโน|สมิติเวช|บำรุงราษฎร์/,
            /ทันต|(?:ทำ|จัด|ถอน|อุด)ฟัน|หินปูน|(?:หา|ค่า)หมอ(?!น)|ตรวจสุขภาพ|วัคซีน|แว่น|วัดสายตา|นวด|ฟิตเนส/,
        ],
        english: [
            /hospital|clinic|pharmacy|dental|dentist|doctor|medicine|vitamins?|gym|fitness|yoga|massage|bumrungrad|samitivej/,
        ],
    },
    housing: {
        thai: [/ค่าเช่า|ค่าห้อง|ค่าหอ(?![ยม])|หอพัก|คอนโด|อพาร์|อะพาร์|แมนชั่น|นิติบุคคล|ส่วนกลาง|ผ่อนบ้าน|ประกันห้อง|อาคารสงเคราะห์/],
        english: [/rent|condo|condominium|apartment|mansion|residence|mortgage/],
    },
    food: {
        thai: [
            /อาหาร|ข้าว|มื้อ|โภชนา|เรสโต|(?:^| |ร้าน)ครัว|ก๋วย(?:เตี๋ยว|จั๊บ)|บะหมี่|ราเม[นง]|มาม่า|โจ๊ก|ผัด|กร?ะเพรา|แกง|ยำ|ส้มตำ|ลาบ|ลูกชิ้น/,
            /หมู(?!่)|ไก่|ไข่|กุ้ง|ผัก|ผลไม้|ชาบู|สุกี้|ปิ้งย่าง|บุฟเฟ|หม่าล่า|พิซซ่า|ซูชิ|สเต๊ก|ขนม|โรตี|ซาลาเปา|เค้ก|เบเกอรี่|ไอติม|ไอศ[กค]รีม/,
            /กาแฟ|คอฟฟี่|คาเฟ่|อเมริกาโน|ลาเต้|โกโก้|ชา(?:นม|เย็น|ไทย|เขียว|ตรามือ)|น้ำ(?:ปั่น|เปล่า|ดื่ม|แข็ง|เต้าหู้|อัดลม)|เบียร์|เหล้า/,
            /อเมซอน|สตาร์บัค|เต่าบิน|เคเอฟซี|เอ็มเค|เซเว่น|ซีพี ?ออลล์|ซี\.?เจ\.? ?(?:มอร์|เอ็กซ์)|ไลน์แมน|(?:แกร็บ|ช้อปปี้) ?ฟู้ด|ฟู้ด/,
        ],
        english: [
            /(?:grab|shopee) ?food|foods?|foodpanda|line ?man|restaurants?|kitchen|bakery|breakfast|lunch|dinner|snacks?/,
            /noodles?|rice|pad thai|ramen|pizza|sushi\w*|grill|shabu|suki|burger|cake|fruit|coffee|latte|americano|caf[eé]|tea|smoothie|beers?/,
            /starbucks|inthanin|tao ?bin|mixue|kfc|mcdonald'?s?|mk|bonchon|yayoi|oishi|dunkin|bar b q|s&p|swensen'?s|dairy queen|after you/,
            /7[- ]?eleven|7-11|cp ?all|cj (?:more|express)/,
        ],
    },
    transport: {
        thai: [
            /แท็กซี่|รถ(?:ไฟ|เมล์|ตู้|ทัวร์)|(?:ค่า|ตั๋ว|จอด|ล้าง|ซ่อม|งวด|ผ่อน|(?:ค่า)?เช่า)รถ|วินมอ|ค่าวิน|^วิน(?:$| |ไป)|สองแถว|ตุ๊กตุ๊ก|ออโต้|ค่าเรือ|ปะยาง|ลีสซิ่ง/,
            /น้ำมัน(?!พืช|หอย)|บางจาก|ปตท|เชลล์|พีที |ทางด่วน|ทางพิเศษ|บีทีเอส|นครชัยแอร์|การบิน|เครื่องบิน|แอร์เอเชีย|แกร็บ/,
        ],
        english: [
            /taxi|grab(?:taxi)?|bolt|bts|mrt|bus|train|parking|toll|easy ?pass|m-?flow|b-?quik|leasing/,
            /fuel|gas|petrol|ptt(?:st|or)?|bangchak|shell|caltex|esso|susco|flight|air ?asia|airways|airlines?|(?:nok|lion) ?air|vietjet/,
        ],
    },
    bills: {
        thai: [
            /ค่าไฟ|การไฟฟ้า|ค่าน้ำ(?![ก-๙])|ค่าน้ำเดือน|ประปา|ก[ฟป][นภ](?![ก-๙])|ค่าแก๊ส|สรรพากร|ภาษี(?!เจริญ)/,
            /เน็ต|ค่าโทร|(?:ค่า|เติมเงิน)มือถือ|เอไอเอส|แอดวานซ์ ไวร์เลส|ดีแทค|ทรู ?มูฟ|บรอดแบนด์|โทรคมนาคม/,
            /บัตร(?:เครดิต|กรุงไทย|กรุงศรี)|อิออน|เฟิร์สช้อยส์|เมืองไทย แคปปิตอล|เงินติดล้อ|สินเชื่อ/,
        ],
        english: [
            /electricity|waterworks|mea|pea|internet|ais|dtac|true ?(?:move|online)|3bb|credit card|ktc|aeon|cardx|s?paylater|bill|tax/,
        ],
    },
    education: {
        thai: [
            /โรงเรียน|วิทยาลัย|ค่าเทอม|ค่าเรียน|เรียนพิเศษ|กวดวิชา|คอร์ส(?:เรียน|ภาษา|ออนไลน์)|หนังสือ|ซีเอ็ด|นายอินทร์|กยศ|กองทุนเงินให้กู้ยืม/,
        ],
        english: [/school|university|college|tuition|course|books?|udemy|b2s|se-ed|kinokuniya/],
    },
    leisure: {
        thai: [/โรงแรม|รีสอร์ท|ที่พัก|ดูหนัง|ตั๋วหนัง|คอนเสิร์ต|เกม|คาราโอเกะ|ท่องเที่ยว|เมเจอร์|ซีเนม่า|เน็ตฟลิ|ยูทู[บป]|หวย|ล็?อตเตอรี่|สลาก/],
        english: [
            /netflix|spotify|youtube\w*|disney|viu|streaming|steam(?:games)?|garena|playstation|nintendo|games?/,
            /cinema|cineplex|movies?|concert|lottery|hotel|resort|agoda|(?:booking|trip)\.com|airbnb|klook|traveloka/,
        ],
    },
    shopping: {
        thai: [
            /ช้อปปี้|ลาซาด้า|ติ๊กต็อก|โลตัส|บิ๊กซี|แม็?คโคร|ซีพี แอ็กซ์ตร้า|ท็อปส์|เซ็นทรัล|โรบินสัน|เดอะมอลล์|โฮม ?โปร|ไทวัสดุ|โกลบอลเฮ้าส์|วัตสัน|ยูนิโคล/,
            /เสื้อ|กางเกง|รองเท้า|เครื่องสำอาง|ซื้อของ|ของใช้|ไอโฟน|ไอแพด|หูฟัง|โน้ตบุ๊|ทีวี|ตู้เย็น/,
        ],
        english: [
            /shopee(?:pay)?|lazada|tiktok(?:shop)?|lotus'?s?|big ?c|makro|tops|villa market|central|robinson|the mall|mart|supermarket/,
            /uniqlo|zara|h&m|muji|decathlon|watsons?|boots|eveandboy|ikea|homepro|daiso|mr\.? ?d\.?i\.?y|power ?buy/,
            /shoes|shirts?|clothes|groceries|iphone|ipad|laptop/,
        ],
    },
    family: {
        thai: [/ให้(?:แม่(?!ค้า|บ้าน)|พ่อ(?!ค้า)|ลูก(?!ค้า)|น้อง|หลาน|ปู่|ย่า|ยาย)|ค่าขนมลูก|ของขวัญ|งานแต่ง|ใส่ซอง/],
        english: [/mom|mum|dad|gift|wedding|allowance/],
    },
};

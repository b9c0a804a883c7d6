export default {
    widgets: {
        labels: {
            title: 'เหลือใช้',
            description: 'เงินที่เหลือใช้จนถึงวันเงินออก และใช้ได้วันละเท่าไร',
            add: 'เพิ่มรายการ',
            scan: 'สแกนสลิป',
            premium: 'ขนาดนี้สำหรับพรีเมียม วิดเจ็ตขนาดเล็กใช้ฟรีเสมอ',
        },
        daily: 'วันละ {{amount}}',
        daysToPayday: 'เงินออกในอีก {{count}} วัน',
        daysToMonthEnd: 'สิ้นเดือนในอีก {{count}} วัน',
        openApp: 'เปิดสลิปใจเพื่อดูยอด',
    },
};

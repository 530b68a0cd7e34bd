export const [HOME, WORK, HOLIDAYS] = ['901', '902', '903'];
export const calendars = [
    { id: HOME, title: 'Home', color: '#FF5C9A', writable: true, source: 'Phone' },
    { id: WORK, title: 'Work', color: '#01D2F4', writable: true, source: 'Office' },
    { id: HOLIDAYS, title: 'Holidays', color: '#FFBE3D', writable: false, source: 'Subscribed' },
];

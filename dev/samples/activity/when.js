// Stories count school days, so that nothing in them happens on a weekend.
export const ago = (schoolDays, time) => ({ schoolDays: -schoolDays, time });
export const ahead = (schoolDays, time) => ({ schoolDays, time });

import { ScheduleScreen } from './ScheduleScreen';

export const scheduleScreens = { Schedule: ScheduleScreen };

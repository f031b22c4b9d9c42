import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  playToggle: isOn =>
    impactAsync(isOn ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light),
};

import Toast from 'react-native-toast-message';

const showing = (type) => (text1, onPress) => Toast.show({ type, text1, onPress });

export const toast = { done: showing('success'), problem: showing('error'), news: showing('info') };

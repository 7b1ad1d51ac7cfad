export { default as GradientView } from 'react-native-linear-gradient';

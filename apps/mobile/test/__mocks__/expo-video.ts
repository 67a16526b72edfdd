import { View } from 'react-native';

const player = { status: 'readyToPlay', play: jest.fn(), addListener: () => ({ remove: jest.fn() }) };

export const useVideoPlayer = jest.fn(() => player);
export const VideoView = View;

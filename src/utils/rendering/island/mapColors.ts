export const PLAYER_COLORS = { main: '#F2B45A', highlight: '#FFD88E', outline: '#4A2A0E', scent: '#FFA82E' };
export const RIVAL_COLORS = { main: '#E2614F', highlight: '#F58A72', outline: '#4A140E', scent: '#FF4A5A' };

export type TeamColors = typeof PLAYER_COLORS;

export const DEEP_SEA_COLOR = '#09497D';

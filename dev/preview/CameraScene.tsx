const TANK_OFFSETS = [-10, 340, 690];
const FISH_POSITIONS = ['70 350', '200 385', '120 625', '230 660'];

/** A drawing of a shelf of labelled tanks, in place of the camera's picture. */
export function CameraScene({ isTorchOn }: { isTorchOn: boolean }) {
  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 1000 1000"
      preserveAspectRatio="xMidYMid slice"
      style={{ filter: isTorchOn ? 'brightness(1.3)' : 'none' }}
    >
      <rect width="1000" height="1000" fill="#0f1a20" />
      <rect y="170" width="1000" height="22" fill="#26343c" />
      <rect y="710" width="1000" height="22" fill="#26343c" />
      {TANK_OFFSETS.map((offset) => (
        <g key={offset} transform={`translate(${offset})`}>
          <rect x="155" y="192" width="10" height="80" fill="#1d3038" />
          <rect y="270" width="320" height="440" rx="18" fill="#1a3038" />
          <rect x="6" y="310" width="308" height="394" rx="14" fill="#1c4650" />
          {FISH_POSITIONS.map((position) => (
            <path
              key={position}
              transform={`translate(${position})`}
              d="M0 0q20-13 40 0q-20 13-40 0l-11 7v-14z"
              fill="#6d949b"
            />
          ))}
          <rect x="75" y="450" width="170" height="100" rx="6" fill="#c9d2d3" />
          <path
            d="M91 500h138"
            stroke="#16222a"
            strokeWidth="64"
            strokeDasharray="4 2 2 4 6 2 2 2 4 6 2 2 8 4"
          />
        </g>
      ))}
    </svg>
  );
}

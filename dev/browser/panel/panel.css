@import '../fonts.css';
@import './controls.css';
@import './layout.css';

:root {
  --header: #1e1b4b;
  --primary: #312e81;
  --accent: #7c3aed;
  --accent-text: #6d28d9;
  --accent-tint: #ede9fe;
  --ground: #f0f4ff;
  --stage: #dde2f2;
  --border: #e2e8f0;
  --text: #1e293b;
  --secondary-text: #526077;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  color: var(--text);
  background: var(--stage);
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

strong {
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}

.panel header {
  padding: 20px;
  color: #c7d2fe;
  font-size: 13px;
  background: radial-gradient(circle at 92% 0, #ffffff14 90px, transparent 91px), var(--header);
}

.panel h1 {
  margin-bottom: 4px;
  color: white;
  font:
    19px Inter-Bold,
    sans-serif;
}

.panel section {
  padding: 14px 20px 0;
}

.panel h2 {
  margin-bottom: 4px;
  color: var(--secondary-text);
  font:
    13px Inter-SemiBold,
    sans-serif;
}

.panel [role='alert'] {
  padding: 10px 20px;
  color: #b91c1c;
  background: #fef2f2;
}

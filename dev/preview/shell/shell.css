.preview-shell {
  display: flex;
  flex: 1;
  justify-content: safe center;
  align-items: center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: #e8edf4;
  color: #0f172a;
  font:
    14px/20px system-ui,
    sans-serif;
}

.preview-shell iframe {
  flex: none;
  max-height: calc(100vh - 48px);
  border: 8px solid #0f172a;
  border-radius: 28px;
  background: white;
}

.preview-shell aside {
  flex: none;
  width: 300px;
  max-height: 100%;
  overflow-y: auto;
}

.preview-shell h1,
.preview-shell h2 {
  margin: 0;
  color: #1e3a8a;
  font-size: 15px;
}

.preview-shell h1 {
  font-size: 20px;
}

.preview-shell section {
  display: grid;
  gap: 6px;
  margin-top: 12px;
  padding: 12px 16px;
  border: 1px solid #bfdbfe;
  border-radius: 12px;
  background: white;
}

.preview-shell label,
.preview-shell form {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}

.preview-shell form input {
  flex: 1;
  min-width: 0;
}

.preview-shell p {
  margin: 0;
}

.preview-shell code {
  user-select: all;
}

.preview-shell small {
  display: block;
  color: #475569;
}
